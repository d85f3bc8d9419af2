import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RarityStars } from '@/components/rarity/RarityStars';
import { AppText } from '@/components/ui/AppText';
import { colors, rarityColors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';
import { radii } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { commonStrings } from '@/lib/i18n/strings/common';

/** The narrowest window in which the five English rarity names fit one row. Below it, stars replace them. */
const MIN_WIDTH_FOR_NAMES = 370;

type Props = { byRarity: Record<Rarity, { captureCount: number }> };

export function RarityCounts({ byRarity }: Props) {
  const { rarityNames } = useStrings(commonStrings);
  const { width, fontScale } = useWindowDimensions();
  const hasNames = width / fontScale >= MIN_WIDTH_FOR_NAMES;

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
            style={styles.tile}
          >
            <AppText variant={hasNames ? 'section' : 'captionBold'} isCompact style={textStyle}>
              {count}
            </AppText>
            {hasNames ? (
              <AppText variant="label" style={textStyle}>
                {rarityNames[rarity]}
              </AppText>
            ) : (
              <RarityStars rarity={rarity} size={7} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles size to their text and can wrap, because five digits exceed a fifth of a small phone.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  tile: {
    flexGrow: 1,
    minWidth: 41,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
