import { CaughtPanel } from '@/components/capture/panels/CaughtPanel';
import { EscapedPanel } from '@/components/capture/panels/EscapedPanel';
import { ReadyPanel } from '@/components/capture/panels/ReadyPanel';
import { SaveFailedPanel } from '@/components/capture/panels/SaveFailedPanel';
import { WobblePanel } from '@/components/capture/panels/WobblePanel';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

type Props = { attempt: CaptureAttempt };

export function PhasePanel({ attempt }: Props) {
  const { phase } = attempt;

  switch (phase.name) {
    case 'ready':
      return <ReadyPanel attempt={attempt} />;
    case 'throwing':
    case 'locking':
      return <WobblePanel candidate={attempt.selectedCandidate} phase={phase} />;
    case 'caught':
      return <CaughtPanel attempt={attempt} phase={phase} />;
    case 'saveFailed':
      return <SaveFailedPanel phase={phase} />;
    case 'escaped':
      return <EscapedPanel attempt={attempt} phase={phase} />;
  }
}
