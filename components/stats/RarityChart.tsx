import { StyleSheet, View } from 'react-native';

import { ChartBar, MAX_BAR_HEIGHT } from '@/components/stats/ChartBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, rarityColors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';
import { spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { commonStrings } from '@/lib/i18n/strings/common';
import { statsStrings } from '@/lib/i18n/strings/stats';

const VALUE_LABEL_HEIGHT = 24;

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
  const maxValue = Math.max(...RARITIES.map((rarity) => countsByRarity[rarity].captureCount));

  function renderGroup(rarity: Rarity) {
    const { captureCount, entryCount } = countsByRarity[rarity];
    const { text, glow } = rarityColors[rarity];
    const name = common.rarityNames[rarity];

    return (
      <View
        key={rarity}
        accessible
        role="img"
        aria-label={joinLabelParts(name, strings.chartValues(captureCount, entryCount))}
        style={styles.group}
      >
        <View style={styles.bars}>
          <ChartBar value={captureCount} maxValue={maxValue} color={text} />
          <ChartBar value={entryCount} maxValue={maxValue} color={glow} />
        </View>
        <AppText
          variant="label"
          align="center"
          isCompact
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ color: text }}
        >
          {name}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {strings.chartTitle}
        </AppText>
        <LegendItem label={strings.capturesLegend} color={colors.textSecondary} />
        <LegendItem label={strings.entriesLegend} color={colors.muted} />
      </View>
      <View style={styles.plot}>{RARITIES.map(renderGroup)}</View>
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
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  plot: { flexDirection: 'row' },
  // The basis is the label's width, so that a long rarity name takes room from a short one.
  group: { flexGrow: 1, flexShrink: 1, gap: 6 },
  bars: {
    height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
});
