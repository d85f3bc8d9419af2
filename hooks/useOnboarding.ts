import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { OnboardingStep } from '@/lib/onboarding/onboardingStep';

type Onboarding = { step: OnboardingStep; setStep: (step: OnboardingStep) => void };

export const OnboardingContext = createContext<Onboarding | null>(null);

export function useOnboarding(): Onboarding {
  return useRequiredContext(OnboardingContext, 'RootStack');
}
