import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';
import { commonStrings } from '@/lib/i18n/strings/common';
import type { PermissionStatus } from '@/lib/services/permissions';
import { logError } from '@/lib/utilities/logError';

type Props = { status: PermissionStatus | null; onRequest: () => void; children?: ReactNode };

export function CameraPermissionPanel({ status, onRequest, children }: Props) {
  const { system } = useServices();
  const common = useStrings(commonStrings);
  const strings = useStrings(cameraStrings);
  const isRequestable = status === 'requestable';

  return (
    <MessagePanel
      picture={<Illustration name="camera" size={120} />}
      title={strings.permissionTitle}
      description={strings.permissionDescription}
    >
      {isRequestable && <Button label={strings.allowCamera} onPress={onRequest} />}
      <Button
        label={common.openSettings}
        variant={isRequestable ? 'secondary' : 'primary'}
        onPress={() => void system.openSettings().catch(logError)}
      />
      {children}
    </MessagePanel>
  );
}
