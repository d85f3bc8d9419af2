import { StyleSheet, View } from 'react-native';

import { RarityStars } from '@/components/rarity/RarityStars';
import { AppText } from '@/components/ui/AppText';
import { rarityColors } from '@/constants/colors';
import type { Rarity } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { rarity: Rarity; isLarge?: boolean };

export function RarityBadge({ rarity, isLarge }: Props) {
  const strings = useStrings(commonStrings);
  const { text, tint } = rarityColors[rarity];

  return (
    <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor: tint }]}>
      <RarityStars rarity={rarity} size={isLarge ? 14 : 10} />
      <AppText variant={isLarge ? 'bodyBold' : 'labelBold'} isCompact style={{ color: text }}>
        {strings.rarityNames[rarity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  largeBadge: { paddingHorizontal: spacing.md },
});
