import { useEffect } from 'react';

import { RestoreLink } from '@/components/backup/RestoreLink';
import { CameraPermissionPanel } from '@/components/camera/CameraPermissionPanel';
import { StepLayout } from '@/components/onboarding/StepLayout';
import { StepPicture } from '@/components/onboarding/StepPicture';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { onboardingStrings } from '@/lib/i18n/strings/onboarding';
import { logError } from '@/lib/utilities/logError';

type Props = { onComplete: () => void };

export function CameraStep({ onComplete }: Props) {
  const { camera, flagStore } = useServices();
  const common = useStrings(commonStrings);
  const strings = useStrings(onboardingStrings);
  const permission = usePermission(camera.permission);

  function requestPermission() {
    flagStore.setFlag('cameraPromptShown').catch(logError);
    permission.request();
  }

  // The grant can also arrive from the system settings, after a refusal.
  const isGranted = permission.hasRequested && permission.status === 'granted';
  useEffect(() => {
    if (isGranted) onComplete();
  }, [isGranted, onComplete]);

  if (permission.hasRequested && !isGranted) {
    return (
      <CameraPermissionPanel status={permission.status} onRequest={requestPermission}>
        <TextButton label={strings.continueWithoutCamera} onPress={onComplete} />
      </CameraPermissionPanel>
    );
  }

  return (
    <StepLayout
      picture={<StepPicture center="mug" corners={['teddyBear', 'banana', 'alarmClock', 'sneaker']} />}
      title={common.appName}
      titleVariant="hero"
      tagline={strings.tagline}
      notice={{
        icon: 'camera',
        title: strings.cameraNoticeTitle,
        description: strings.cameraNoticeDescription,
      }}
    >
      <Button label={strings.allowCamera} onPress={requestPermission} />
      <RestoreLink />
    </StepLayout>
  );
}
