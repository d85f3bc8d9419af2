import { useState } from 'react';

import { useBackupDialog } from '@/components/backup/useBackupDialog';
import { ResetForm } from '@/components/settings/ResetForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAttemptController } from '@/hooks/useAttempt';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { resetData } from '@/lib/reset/resetData';
import { getStats } from '@/lib/stats/statsQueries';

type Props = { onClose: () => void };

export function ResetDialog({ onClose }: Props) {
  const strings = useStrings(settingsStrings);
  const services = useServices();
  const showToast = useShowToast();
  const { discardAttempt } = useAttemptController();
  const { startBackup, backupDialogProps } = useBackupDialog();
  // Read once: a live count would drop to zero while the files are still being deleted.
  const [captureCount] = useState(() => getStats(services.database).captureCount);
  const [error, setError] = useState<string | null>(null);

  const reset = useExclusiveAction(async () => {
    const { status } = await resetData(services);
    if (status !== 'reset') return setError(strings.resetFailures[status]);
    discardAttempt();
    showToast(strings.resetDone);
    onClose();
  });

  if (backupDialogProps) return <Dialog {...backupDialogProps} />;

  return (
    <Dialog
      illustration="wastebasket"
      title={strings.resetTitle}
      description={strings.resetDescription(captureCount)}
      onRequestClose={reset.isPending ? undefined : onClose}
    >
      {captureCount > 0 && (
        <Button
          label={strings.backUpFirst}
          icon="share-outline"
          isDisabled={reset.isPending}
          onPress={startBackup}
        />
      )}
      <ResetForm error={error} isPending={reset.isPending} onSubmit={reset.run} onCancel={onClose} />
    </Dialog>
  );
}
