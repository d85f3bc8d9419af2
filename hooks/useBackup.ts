import { useState } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { waitForDialog } from '@/hooks/waitForDialog';
import { createBackup, type CreatedBackup } from '@/lib/backup/createBackup';
import type { WriteFailure } from '@/lib/storage/writeFailure';
import { logError } from '@/lib/utilities/logError';

type BackupState = { status: 'idle' } | { status: 'writing' } | CreatedBackup | WriteFailure;

export function useBackup() {
  const services = useServices();
  const { task, startTask } = useTask();
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const [hasShareFailed, setHasShareFailed] = useState(false);

  const share = useExclusiveAction(async (fileName: string) => {
    setHasShareFailed(false);
    try {
      await services.sharing.shareFile(services.temporaryStore.getUri(fileName), 'application/json');
    } catch (error) {
      logError(error);
      setHasShareFailed(true);
    }
  });

  const backUp = useExclusiveAction(async () => {
    const taskOptions = startTask();
    setState({ status: 'writing' });
    await waitForDialog();

    const result = await createBackup(services, taskOptions);
    setState(result.status === 'cancelled' ? { status: 'idle' } : result);
    if (result.status === 'created') share.run(result.fileName);
  });

  return {
    state,
    task,
    hasShareFailed,
    start: backUp.run,
    share: share.run,
    close: () => setState({ status: 'idle' }),
  };
}
