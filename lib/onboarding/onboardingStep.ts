import type { FlagStore } from '@/lib/services/device';
import { logError } from '@/lib/utilities/logError';

export type OnboardingStep = 'camera' | 'location' | 'done';

/** Resumes after the last prompt that was shown, so an interrupted first launch never asks twice. */
export async function readOnboardingStep(flagStore: FlagStore): Promise<OnboardingStep> {
  try {
    if (await flagStore.getFlag('onboardingDone')) return 'done';
    if (await flagStore.getFlag('locationPromptShown')) return 'done';
    return (await flagStore.getFlag('cameraPromptShown')) ? 'location' : 'camera';
  } catch (error) {
    // A read error repeats onboarding instead of failing start-up.
    logError(error);
    return 'camera';
  }
}
