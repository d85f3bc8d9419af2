import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { LicenseNotice } from '@/lib/licenses/licenses';

type Props = { notice: LicenseNotice; isExpanded: boolean; onToggle: () => void };

export function LicenseCard({ notice, isExpanded, onToggle }: Props) {
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <View style={styles.title}>
          <AppText variant="bodyStrong">{notice.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {notice.license}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" selectable style={styles.text}>
          {notice.text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
