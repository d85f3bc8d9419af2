import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { dismissBackupReminder, getBackupStatus, shouldShowBackupReminder } from '@/lib/backup/backupStatus';
import { homeStrings } from '@/lib/i18n/strings/home';
import { settingsStrings } from '@/lib/i18n/strings/settings';

export function BackupReminder() {
  return useQuery(shouldShowBackupReminder) ? <ReminderCard /> : null;
}

/** A separate component, so that the count is not queried while the reminder is hidden. */
function ReminderCard() {
  const services = useServices();
  const strings = useStrings(homeStrings);
  const { saveFailures } = useStrings(settingsStrings);
  const showToast = useShowToast();
  const { newerCaptureCount } = useQuery(getBackupStatus);

  function dismissReminder(): void {
    const { status } = dismissBackupReminder(services);
    if (status !== 'updated') showToast(saveFailures[status]);
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate('/settings')} style={styles.link}>
        <IconRow
          icon="archive"
          title={strings.backupReminderTitle(newerCaptureCount)}
          description={strings.backupReminderDescription}
        />
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={strings.dismissBackupReminder}
        onPress={dismissReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.md, padding: spacing.xs },
  link: { flex: 1, padding: spacing.sm },
});
