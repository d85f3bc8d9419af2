import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { useBaseServices } from '@/hooks/useServices';
import { type OnboardingStep, readOnboardingStep } from '@/lib/onboarding/onboardingStep';
import type { Services } from '@/lib/services/services';
import { recoverAfterStartup } from '@/lib/startup/recoverAfterStartup';
import { startApp, type StartupResult } from '@/lib/startup/startApp';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import { logError } from '@/lib/utilities/logError';

type Startup = StartupResult & { onboardingStep: OnboardingStep };

async function loadStartup(services: Services): Promise<Startup> {
  const [result, onboardingStep] = await Promise.all([
    startApp(services),
    readOnboardingStep(services.flagStore),
  ]);
  return { ...result, onboardingStep };
}

/** `startup` is null while the splash screen is up. */
export function useStartup() {
  const services = useBaseServices();
  // A font error falls back to the system font instead of blocking the app.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadedStartup, setLoadedStartup] = useState<Startup | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const startup = areFontsLoaded || fontError ? loadedStartup : null;

  useEffect(() => {
    loadStartup(services).then(setLoadedStartup, logError);
  }, [services, retryCount]);

  useEffect(() => {
    if (startup === null) return;
    services.system.hideSplashScreen();
    if (startup.status !== 'ready') return;

    void recoverAfterStartup(startup.services);
    // The phone may have joined a Wi-Fi network while the app was in the background.
    return services.system.subscribeToForeground(
      () => void updateTranslations(startup.services, { hasConsent: false }),
    );
  }, [services, startup]);

  return { startup, retryStartup: () => setRetryCount((count) => count + 1) };
}
