import { CameraStep } from '@/components/onboarding/CameraStep';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { Page } from '@/components/ui/Page';
import { useOnboarding } from '@/hooks/useOnboarding';
import { useServices } from '@/hooks/useServices';
import { trackEvent } from '@/lib/analytics/trackEvent';
import { logError } from '@/lib/utilities/logError';

export default function OnboardingScreen() {
  const services = useServices();
  const { step, setStep } = useOnboarding();

  function completeOnboarding() {
    services.flagStore.setFlag('onboardingDone').catch(logError);
    trackEvent(services, { name: 'onboarding_completed' });
    setStep('done');
  }

  return (
    <Page>
      {step === 'camera' ? (
        <CameraStep onComplete={() => setStep('location')} />
      ) : (
        <LocationStep onComplete={completeOnboarding} />
      )}
    </Page>
  );
}
