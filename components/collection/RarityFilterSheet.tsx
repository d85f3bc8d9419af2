import { StyleSheet, View } from 'react-native';

import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { colors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';
import { spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { commonStrings } from '@/lib/i18n/strings/common';
import { getStats } from '@/lib/stats/statsQueries';

type Props = {
  selectedRarity: Rarity | null;
  onSelect: (rarity: Rarity | null) => void;
  onClose: () => void;
};

export function RarityFilterSheet({ selectedRarity, onSelect, onClose }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(collectionStrings);
  const stats = useQuery(getStats);

  function renderChoice(rarity: Rarity | null) {
    const isSelected = rarity === selectedRarity;
    const name = rarity === null ? strings.allRarities : common.rarityNames[rarity];
    const { entryCount } = rarity === null ? stats : stats.byRarity[rarity];

    return (
      <Card
        key={name}
        role="radio"
        aria-label={joinLabelParts(name, strings.entryCount(entryCount))}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(rarity);
          onClose();
        }}
        style={[styles.choice, isSelected && styles.selectedChoice]}
      >
        <View style={styles.name}>
          {rarity === null ? (
            <AppText variant="bodyBold">{name}</AppText>
          ) : (
            <RarityBadge rarity={rarity} isLarge />
          )}
          <AppText variant="caption" color="textSecondary">
            {formatCount(entryCount)}
          </AppText>
        </View>
        <RadioIndicator isSelected={isSelected} />
      </Card>
    );
  }

  return (
    <ChoiceSheet title={strings.filter} onClose={onClose}>
      {[null, ...RARITIES].map(renderChoice)}
    </ChoiceSheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectedChoice: { borderColor: colors.primary },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
