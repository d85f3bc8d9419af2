import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, radii, spacing } from '@/constants/layout';

type Props<Value extends string> = {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  values,
  labels,
  selectedValue,
  onSelect,
}: Props<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant={isSelected ? 'bodyBold' : 'bodyStrong'}
                color={isSelected ? 'primaryDark' : 'textSecondary'}
                isCompact
              >
                {labels[value]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: PAGE_MARGIN,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  segment: { flex: 1, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedFace: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
