import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HorizontalBarGroup } from '@/components/stats/HorizontalBarGroup';
import { VerticalBarGroup } from '@/components/stats/VerticalBarGroup';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, rarityColors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';
import { spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { commonStrings } from '@/lib/i18n/strings/common';
import { statsStrings } from '@/lib/i18n/strings/stats';

/** The window width, at the default text size, that five groups of vertical bars and their labels need. */
const MIN_VERTICAL_CHART_WIDTH = 350;

type Props = { countsByRarity: Record<Rarity, { captureCount: number; entryCount: number }> };

function LegendItem({ label, color }: { label: string; color: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** At least one captureCount must be positive. */
export function RarityChart({ countsByRarity }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(statsStrings);
  const { width, fontScale } = useWindowDimensions();
  const isVertical = width / fontScale >= MIN_VERTICAL_CHART_WIDTH;
  const BarGroup = isVertical ? VerticalBarGroup : HorizontalBarGroup;
  const maxValue = Math.max(...RARITIES.map((rarity) => countsByRarity[rarity].captureCount));

  function renderGroup(rarity: Rarity) {
    const { captureCount, entryCount } = countsByRarity[rarity];
    const { text, glow } = rarityColors[rarity];
    const name = common.rarityNames[rarity];
    const bars = [
      { value: captureCount, color: text },
      { value: entryCount, color: glow },
    ];

    return (
      <View
        key={rarity}
        accessible
        role="img"
        aria-label={joinLabelParts(name, strings.chartValues(captureCount, entryCount))}
        style={isVertical && styles.column}
      >
        <BarGroup name={name} nameColor={text} bars={bars} maxValue={maxValue} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {strings.chartTitle}
        </AppText>
        <View style={styles.legend}>
          <LegendItem label={strings.capturesLegend} color={colors.textSecondary} />
          <LegendItem label={strings.entriesLegend} color={colors.muted} />
        </View>
      </View>
      <View style={isVertical && styles.columns}>{RARITIES.map(renderGroup)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
