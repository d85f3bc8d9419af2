import { ChoiceItem } from '@/components/ui/ChoiceItem';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useStrings } from '@/hooks/useStrings';
import type { RestoreMode, RestorePreview } from '@/lib/backup/applyBackup';
import { getLocalDate } from '@/lib/dates/timestamps';
import { restoreStrings } from '@/lib/i18n/strings/restore';

type Props = { preview: RestorePreview; onSelect: (mode: RestoreMode) => void; onClose: () => void };

export function RestoreModeSheet({ preview, onSelect, onClose }: Props) {
  const strings = useStrings(restoreStrings);
  const { exportedAt, backupCaptureCount, missingImageCount, localCaptureCount, commonCaptureCount } =
    preview;
  const summary = strings.backupSummary(getLocalDate(exportedAt), backupCaptureCount);

  return (
    <ChoiceSheet
      title={strings.choiceTitle}
      description={
        missingImageCount > 0 ? `${summary}\n${strings.missingImages(missingImageCount)}` : summary
      }
      onClose={onClose}
    >
      <ChoiceItem
        icon="git-merge-outline"
        title={strings.merge}
        description={strings.mergeDescription(backupCaptureCount - commonCaptureCount, commonCaptureCount)}
        onPress={() => onSelect('merge')}
      />
      <ChoiceItem
        icon="swap-horizontal-outline"
        title={strings.replace}
        description={strings.replaceDescription(localCaptureCount)}
        isDestructive
        onPress={() => onSelect('replace')}
      />
    </ChoiceSheet>
  );
}
