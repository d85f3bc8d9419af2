import { StyleSheet, View } from 'react-native';

import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { useBackupDialog } from '@/components/backup/useBackupDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Illustration } from '@/components/ui/Illustration';
import { spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useRestore } from '@/hooks/useRestore';
import { useStrings } from '@/hooks/useStrings';
import { getBackupStatus } from '@/lib/backup/backupStatus';
import { getLocalDate } from '@/lib/dates/timestamps';
import { backupStrings } from '@/lib/i18n/strings/backup';

export function BackupSummary() {
  const strings = useStrings(backupStrings);
  const { lastBackupAt, newerCaptureCount } = useQuery(getBackupStatus);
  const { startBackup, backupDialogProps } = useBackupDialog();
  const restore = useRestore();
  const upToDateTitle = lastBackupAt === null ? strings.noCaptures : strings.noNewerCaptures;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <Illustration name="package" size={44} />
        <View style={styles.text}>
          <AppText variant="bodyBold">
            {newerCaptureCount > 0 ? strings.newerCaptures(newerCaptureCount) : upToDateTitle}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {lastBackupAt === null
              ? strings.noBackupFile
              : strings.lastBackupFile(getLocalDate(lastBackupAt))}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button label={strings.backUp} icon="share-outline" onPress={startBackup} />
        <Button
          label={strings.restore}
          icon="download-outline"
          variant="secondary"
          isBusy={restore.isPending}
          onPress={restore.start}
        />
      </ButtonRow>
      {backupDialogProps && <Dialog {...backupDialogProps} />}
      <RestoreDialog restore={restore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
