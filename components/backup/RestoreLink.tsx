import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { TextButton } from '@/components/ui/TextButton';
import { useRestore } from '@/hooks/useRestore';
import { useStrings } from '@/hooks/useStrings';
import { restoreStrings } from '@/lib/i18n/strings/restore';

export function RestoreLink() {
  const strings = useStrings(restoreStrings);
  const restore = useRestore();

  return (
    <>
      <TextButton label={strings.haveBackupFile} onPress={restore.start} />
      <RestoreDialog restore={restore} />
    </>
  );
}
