import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useAttemptController } from '@/hooks/useAttempt';
import { useStrings } from '@/hooks/useStrings';
import { captureStrings } from '@/lib/i18n/strings/capture';

/** The button appears where Throw was, so a player who is still tapping there would give up by accident. */
const ENABLE_DELAY_MS = 1200;

export function GiveUpButton() {
  const strings = useStrings(captureStrings);
  const { discardAttempt } = useAttemptController();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button label={strings.giveUp} variant="onDark" isDisabled={!hasDelayElapsed} onPress={discardAttempt} />
  );
}
