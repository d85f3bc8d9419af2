import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, rarityColors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { commonStrings } from '@/lib/i18n/strings/common';

const MIN_TILE_WIDTH = 40;

type Props = { byRarity: Record<Rarity, { captureCount: number }> };

export function RarityCounts({ byRarity }: Props) {
  const { rarityNames } = useStrings(commonStrings);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {RARITIES.map((rarity) => {
        const count = formatCount(byRarity[rarity].captureCount);
        const textStyle = { color: rarityColors[rarity].text };
        return (
          <View
            key={rarity}
            accessible
            aria-label={joinLabelParts(rarityNames[rarity], count)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
          >
            <AppText variant="section" style={textStyle}>
              {count}
            </AppText>
            <AppText variant="label" style={textStyle}>
              {rarityNames[rarity]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles size to their text and wrap, because "Legendary" and five digits exceed a fifth of a small phone.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
