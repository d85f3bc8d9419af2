import { ActivityIndicator } from 'react-native';

import { RestoreModeSheet } from '@/components/backup/RestoreModeSheet';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/colors';
import type { IllustrationName } from '@/constants/illustrationNames';
import type { RestoreControls } from '@/hooks/useRestore';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { restoreStrings } from '@/lib/i18n/strings/restore';
import { type RestoreFailureReason, restoreFailureStrings } from '@/lib/i18n/strings/restoreFailures';

const FAILURE_ILLUSTRATIONS: Record<RestoreFailureReason, IllustrationName> = {
  notABackup: 'magnifyingGlass',
  newerVersion: 'rocket',
  incomplete: 'electricPlug',
  damagedRecord: 'bandage',
  damagedImage: 'bandage',
  tooManyCaptures: 'books',
  valueTooLarge: 'ruler',
  imageTooLarge: 'ruler',
  nestingTooDeep: 'construction',
  storageFull: 'floppyDisk',
  failed: 'construction',
};

type Props = { restore: RestoreControls };

/** Consecutive steps return a Dialog at the root, so React keeps one Modal mounted, as iOS requires. */
export function RestoreDialog({ restore: { state, task, start, close } }: Props) {
  const strings = useStrings(restoreStrings);
  const failureStrings = useStrings(restoreFailureStrings);
  const common = useStrings(commonStrings);

  switch (state.status) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <Dialog
          illustration="package"
          title={strings.readingTitle}
          description={strings.readingDescription}
          onRequestClose={task.cancel}
        >
          <TaskProgress label={strings.readingTitle} task={task} />
        </Dialog>
      );
    case 'choosing':
      return <RestoreModeSheet preview={state.preview} onSelect={state.selectMode} onClose={task.cancel} />;
    case 'confirming':
      return (
        <Dialog
          illustration="wastebasket"
          title={strings.confirmTitle(state.lostCaptureCount)}
          description={strings.confirmDescription}
          onRequestClose={task.cancel}
        >
          <Button
            label={strings.confirmReplace}
            variant="danger"
            onPress={() => state.selectMode('replace')}
          />
          <Button
            label={strings.mergeInstead}
            variant="secondary"
            onPress={() => state.selectMode('merge')}
          />
          <TextButton label={common.cancel} onPress={task.cancel} />
        </Dialog>
      );
    case 'applying':
      return (
        <Dialog illustration="package" title={strings.applyingTitle}>
          <ActivityIndicator size="large" color={colors.primary} />
        </Dialog>
      );
    case 'restored':
      return (
        <Dialog
          illustration="partyPopper"
          title={strings.restoredTitle}
          description={strings.restoredDescription(state.restoredCaptureCount)}
          onRequestClose={close}
        >
          <Button label={strings.done} onPress={close} />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          illustration={FAILURE_ILLUSTRATIONS[state.reason]}
          title={failureStrings[state.reason].title}
          description={`${failureStrings[state.reason].description}\n${strings.dataUnchanged}`}
          onRequestClose={close}
        >
          <Button label={strings.chooseFile} onPress={start} />
          <Button label={common.close} variant="secondary" onPress={close} />
        </Dialog>
      );
  }
}
