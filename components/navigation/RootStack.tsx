import { Stack } from 'expo-router';
import { useState } from 'react';

import { colors } from '@/constants/colors';
import { OnboardingContext } from '@/hooks/useOnboarding';
import type { OnboardingStep } from '@/lib/onboarding/onboardingStep';

type Props = { initialOnboardingStep: OnboardingStep };

export function RootStack({ initialOnboardingStep }: Props) {
  const [step, setStep] = useState(initialOnboardingStep);

  return (
    <OnboardingContext value={{ step, setStep }}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Protected guard={step === 'done'}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="camera"
            options={{ animation: 'fade_from_bottom', contentStyle: { backgroundColor: colors.camera } }}
          />
          <Stack.Screen
            name="capture"
            options={{
              animation: 'fade',
              gestureEnabled: false,
              contentStyle: { backgroundColor: colors.scene },
            }}
          />
          <Stack.Screen name="entry/[labelId]" />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/licenses" />
        </Stack.Protected>
        <Stack.Protected guard={step !== 'done'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </OnboardingContext>
  );
}
