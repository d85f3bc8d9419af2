import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const ICON_CIRCLE_SIZE = 38;

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
};

/** The content of a settings row, a notice or a choice: an icon in a circle, two lines of text, an accessory. */
export function IconRow({ icon, title, description, isDestructive, trailing }: Props) {
  // Large text needs the icon's width, or long words break.
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={19} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
});
