import { useState } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { waitForDialog } from '@/hooks/waitForDialog';
import type { RestoreMode, RestorePreview } from '@/lib/backup/applyBackup';
import { restoreBackup, type RestoreResult } from '@/lib/backup/restoreBackup';
import type { RestoreFailureReason } from '@/lib/i18n/strings/restoreFailures';
import { toWriteFailure } from '@/lib/storage/writeFailure';
import { updateTranslations } from '@/lib/translation/updateTranslations';

type SelectMode = (mode: RestoreMode) => void;

type RestoreState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'choosing'; preview: RestorePreview; selectMode: SelectMode }
  | { status: 'confirming'; lostCaptureCount: number; selectMode: SelectMode }
  | { status: 'applying' }
  | { status: 'restored'; restoredCaptureCount: number }
  | { status: 'failed'; reason: RestoreFailureReason };

export type RestoreControls = ReturnType<typeof useRestore>;

function getFinalState(result: RestoreResult): RestoreState {
  if (result.status === 'restored') return result;
  if (result.status === 'cancelled') return { status: 'idle' };
  return { status: 'failed', reason: result.status === 'refused' ? result.reason : result.status };
}

export function useRestore() {
  const services = useServices();
  const { task, startTask } = useTask();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  /** Shows `getState` until the user selects a mode. Resolves to null when they cancel. */
  function askForMode(signal: AbortSignal, getState: (selectMode: SelectMode) => RestoreState) {
    return new Promise<RestoreMode | null>((resolve) => {
      if (signal.aborted) return resolve(null);
      signal.addEventListener('abort', () => resolve(null));
      setState(getState(resolve));
    });
  }

  async function chooseMode(preview: RestorePreview, signal: AbortSignal): Promise<RestoreMode | null> {
    const lostCaptureCount = preview.localCaptureCount - preview.commonCaptureCount;
    let mode = await askForMode(signal, (selectMode) => ({ status: 'choosing', preview, selectMode }));
    if (mode === 'replace' && lostCaptureCount > 0) {
      mode = await askForMode(signal, (selectMode) => ({
        status: 'confirming',
        lostCaptureCount,
        selectMode,
      }));
    }

    setState({ status: mode === null ? 'idle' : 'applying' });
    if (mode !== null) await waitForDialog();
    return mode;
  }

  const restore = useExclusiveAction(async () => {
    // The picker copies the file, which fails on a full disk.
    const file = await services.filePicker.pickFile().catch((error) => {
      setState(getFinalState(toWriteFailure(error, services.imageStore)));
    });
    if (!file) return;

    const taskOptions = startTask();
    setState({ status: 'reading' });
    await waitForDialog();

    const result = await restoreBackup(services, file, {
      ...taskOptions,
      chooseMode: (preview) => chooseMode(preview, taskOptions.signal),
    });
    setState(getFinalState(result));
    if (result.status === 'restored') void updateTranslations(services, { hasConsent: false });
  });

  return {
    state,
    task,
    isPending: restore.isPending,
    start: restore.run,
    close: () => setState({ status: 'idle' }),
  };
}
