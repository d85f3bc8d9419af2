import type { ComponentProps } from 'react';

import { CreatedBackupDetails } from '@/components/backup/CreatedBackupDetails';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { Button } from '@/components/ui/Button';
import type { Dialog } from '@/components/ui/Dialog';
import { useBackup } from '@/hooks/useBackup';
import { useStrings } from '@/hooks/useStrings';
import { backupStrings } from '@/lib/i18n/strings/backup';
import { commonStrings } from '@/lib/i18n/strings/common';

type DialogProps = ComponentProps<typeof Dialog>;

/**
 * Returns props instead of a Dialog, so that the reset dialog can show a backup in its own Modal:
 * iOS cannot present one Modal while another is being dismissed.
 */
export function useBackupDialog(): { startBackup: () => void; backupDialogProps: DialogProps | null } {
  const strings = useStrings(backupStrings);
  const common = useStrings(commonStrings);
  const { state, task, hasShareFailed, start, share, close } = useBackup();

  function getDialogProps(): DialogProps | null {
    switch (state.status) {
      case 'idle':
        return null;
      case 'writing':
        return {
          illustration: 'package',
          title: strings.writingTitle,
          description: strings.keepAppOpen,
          onRequestClose: task.cancel,
          children: <TaskProgress label={strings.writingTitle} task={task} />,
        };
      case 'created':
        return {
          illustration: 'package',
          title: strings.createdTitle,
          description: strings.createdDescription(state.captureCount),
          onRequestClose: close,
          children: (
            <>
              <CreatedBackupDetails
                missingImageCount={state.missingImageCount}
                hasShareFailed={hasShareFailed}
              />
              <Button label={strings.shareAgain} icon="share-outline" onPress={() => share(state.fileName)} />
              <Button label={common.close} variant="secondary" onPress={close} />
            </>
          ),
        };
      case 'storageFull':
      case 'failed':
        return {
          illustration: state.status === 'storageFull' ? 'floppyDisk' : 'construction',
          ...strings.failures[state.status],
          onRequestClose: close,
          children: (
            <>
              <Button label={common.tryAgain} onPress={start} />
              <Button label={common.close} variant="secondary" onPress={close} />
            </>
          ),
        };
    }
  }

  return { startBackup: start, backupDialogProps: getDialogProps() };
}
