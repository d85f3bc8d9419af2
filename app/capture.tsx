import { useEffect } from 'react';

import { CaptureScene } from '@/components/capture/CaptureScene';
import { closeScreen } from '@/components/navigation/routes';
import { useAttempt, useAttemptController } from '@/hooks/useAttempt';

export default function CaptureScreen() {
  const attempt = useAttempt();
  const { leaveAttempt } = useAttemptController();
  const hasAttempt = attempt !== null;

  useEffect(() => leaveAttempt, [leaveAttempt]);

  // Covers both giving up and a link to this route.
  useEffect(() => {
    if (!hasAttempt) closeScreen();
  }, [hasAttempt]);

  return attempt && <CaptureScene attempt={attempt} />;
}
