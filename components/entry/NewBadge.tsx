import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { style?: StyleProp<ViewStyle> };

export function NewBadge({ style }: Props) {
  const strings = useStrings(commonStrings);

  return (
    <View style={[styles.badge, style]}>
      <AppText variant="labelBold" color="white" isCompact>
        {strings.newBadge}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
