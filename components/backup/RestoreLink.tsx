import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { TextButton } from '@/components/ui/TextButton';
import { useRestore } from '@/hooks/useRestore';
import { useStrings } from '@/hooks/useStrings';
import { restoreStrings } from '@/lib/i18n/strings/restore';

/** `onRestored` is called when the user closes the dialog that reports success. */
type Props = { onRestored: () => void };

export function RestoreLink({ onRestored }: Props) {
  const strings = useStrings(restoreStrings);
  const restore = useRestore();

  return (
    <>
      <TextButton label={strings.haveBackupFile} onPress={restore.start} />
      <RestoreDialog restore={restore} onRestored={onRestored} />
    </>
  );
}
