import { PanelLayout } from '@/components/capture/panels/PanelLayout';
import { PanelMessage } from '@/components/capture/panels/PanelMessage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAttemptController } from '@/hooks/useAttempt';
import { useStrings } from '@/hooks/useStrings';
import type { PhaseNamed } from '@/lib/attempt/captureAttempt';
import { captureStrings } from '@/lib/i18n/strings/capture';

type Props = { phase: PhaseNamed<'saveFailed'> };

export function SaveFailedPanel({ phase }: Props) {
  const strings = useStrings(captureStrings);
  const { retrySave } = useAttemptController();

  return (
    <PanelLayout
      details={<PanelMessage title={strings.saveFailedTitle} description={strings.saveFailedDescription} />}
    >
      {!phase.isRetrying && <Notice icon="alert-circle" message={strings.failures[phase.failure.status]} />}
      <Button label={strings.saveAgain} isBusy={phase.isRetrying} onPress={retrySave} />
    </PanelLayout>
  );
}
