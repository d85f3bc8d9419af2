import { StepLayout } from '@/components/onboarding/StepLayout';
import { StepPicture } from '@/components/onboarding/StepPicture';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { onboardingStrings } from '@/lib/i18n/strings/onboarding';
import { enableLocation } from '@/lib/settings/enableLocation';

type Props = { onComplete: () => void };

export function LocationStep({ onComplete }: Props) {
  const services = useServices();
  const strings = useStrings(onboardingStrings);

  const { run: requestLocation } = useExclusiveAction(async () => {
    await enableLocation(services);
    onComplete();
  });

  return (
    <StepLayout
      picture={<StepPicture center="roundPushpin" corners={['worldMap', 'tree', 'train', 'compass']} />}
      title={strings.locationTitle}
      titleVariant="display"
      tagline={strings.locationTagline}
      notice={{
        icon: 'location',
        title: strings.locationNoticeTitle,
        description: strings.locationNoticeDescription,
      }}
    >
      <Button label={strings.allowLocation} onPress={requestLocation} />
      <TextButton label={strings.skipLocation} onPress={onComplete} />
    </StepLayout>
  );
}
