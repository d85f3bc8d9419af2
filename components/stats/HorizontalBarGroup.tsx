import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BarGroupProps } from '@/components/stats/VerticalBarGroup';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatCount } from '@/lib/i18n/formatCount';

/** Fits five digits. A fixed width gives every bar the same scale. */
const VALUE_WIDTH = 44;

export function HorizontalBarGroup({ name, nameColor, bars, maxValue }: BarGroupProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.group}>
      <AppText variant="captionBold" style={{ color: nameColor }}>
        {name}
      </AppText>
      {bars.map(({ value, color }) => (
        <View key={color} style={styles.row}>
          <View style={styles.bar}>
            <ProgressBar progress={value / maxValue} color={color} trackColor={colors.page} />
          </View>
          <AppText variant="label" align="right" style={{ width: VALUE_WIDTH * fontScale }}>
            {formatCount(value)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
});
