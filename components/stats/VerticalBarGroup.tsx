import { StyleSheet, View } from 'react-native';

import { ChartBar, MAX_BAR_HEIGHT } from '@/components/stats/ChartBar';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';

const VALUE_LABEL_HEIGHT = 24;

export type BarGroupProps = {
  name: string;
  nameColor: string;
  bars: { value: number; color: string }[];
  maxValue: number;
};

export function VerticalBarGroup({ name, nameColor, bars, maxValue }: BarGroupProps) {
  return (
    <>
      <View style={styles.bars}>
        {bars.map(({ value, color }) => (
          <ChartBar key={color} value={value} maxValue={maxValue} color={color} />
        ))}
      </View>
      <AppText variant="labelBold" align="center" style={[styles.name, { color: nameColor }]}>
        {name}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
  name: { marginTop: 6 },
});
