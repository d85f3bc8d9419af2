import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';
import { commonStrings } from '@/lib/i18n/strings/common';

const ILLUSTRATIONS = { camera: 'camera', model: 'crystalBall' } as const;

type Props = { source: keyof typeof ILLUSTRATIONS; onRetry: () => void };

export function CameraErrorPanel({ source, onRetry }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(cameraStrings);

  return (
    <MessagePanel
      isOnDark
      picture={<Illustration name={ILLUSTRATIONS[source]} size={112} />}
      title={strings[`${source}ErrorTitle`]}
      description={strings[`${source}ErrorDescription`]}
    >
      <Button label={common.tryAgain} onPress={onRetry} />
    </MessagePanel>
  );
}
