import { GiveUpButton } from '@/components/capture/panels/GiveUpButton';
import { PanelLayout } from '@/components/capture/panels/PanelLayout';
import { PanelMessage } from '@/components/capture/panels/PanelMessage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttemptController } from '@/hooks/useAttempt';
import { useStrings } from '@/hooks/useStrings';
import { canRetry, type CaptureAttempt, isAdPending, type PhaseNamed } from '@/lib/attempt/captureAttempt';
import { captureStrings } from '@/lib/i18n/strings/capture';

type Props = { attempt: CaptureAttempt; phase: PhaseNamed<'escaped'> };

export function EscapedPanel({ attempt, phase }: Props) {
  const strings = useStrings(captureStrings);
  const { retryWithAd } = useAttemptController();
  const { adStatus, wobbleCount } = phase;
  const isBusy = isAdPending(attempt);
  useAnnouncement(strings.escaped);

  return (
    <PanelLayout
      details={
        <PanelMessage
          title={strings.escaped}
          description={wobbleCount > 1 ? strings.nearMiss : strings.farMiss}
        />
      }
    >
      {(adStatus === 'unavailable' || adStatus === 'closedEarly') && (
        <Notice icon="information-circle" message={strings.adMessages[adStatus]} />
      )}
      {canRetry(attempt) && (
        <Button
          label={isBusy ? strings.adMessages.loading : strings.retry}
          icon="play-circle"
          isBusy={isBusy}
          onPress={retryWithAd}
        />
      )}
      <GiveUpButton />
    </PanelLayout>
  );
}
