import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Props = { icon: IconName; message: string; detail?: string };

/** A light card that reports a problem on a dark screen. */
export function Notice({ icon, message, detail }: Props) {
  useAnnouncement(detail === undefined ? message : `${message}. ${detail}`);

  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCompact>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary" isCompact>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xxs },
});
