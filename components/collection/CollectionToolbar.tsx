import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RarityFilterSheet } from '@/components/collection/RarityFilterSheet';
import { SearchField } from '@/components/collection/SearchField';
import { SortSheet } from '@/components/collection/SortSheet';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import type { CollectionFilter } from '@/hooks/useCollectionFilter';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { filter: CollectionFilter };

export function CollectionToolbar({ filter }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(collectionStrings);
  const [openSheet, setOpenSheet] = useState<'rarity' | 'sort' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { rarity, sort } = filter;

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <SearchField isEmpty={filter.searchText === ''} onChangeText={filter.setSearchText} />
        <IconButton
          icon="options-outline"
          variant={rarity === null ? 'light' : 'filled'}
          label={strings.filter}
          onPress={() => setOpenSheet('rarity')}
        />
      </View>
      <View style={styles.summaryRow}>
        <AppText variant="bodyBold" isCompact>
          {strings.entryCount(filter.labelIds.length)}
        </AppText>
        {rarity !== null && (
          <Touchable
            aria-label={strings.clearFilter(common.rarityNames[rarity])}
            onPress={() => filter.setRarity(null)}
            style={styles.control}
          >
            <RarityBadge rarity={rarity} />
            <Icon name="close-circle" size={18} color="textSecondary" />
          </Touchable>
        )}
        <Touchable
          aria-label={joinLabelParts(strings.sort, strings.sortNames[sort])}
          onPress={() => setOpenSheet('sort')}
          style={[styles.control, styles.sortButton]}
        >
          <AppText variant="captionStrong" color="textSecondary" isCompact>
            {strings.sortNames[sort]}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </Touchable>
      </View>
      {openSheet === 'rarity' && (
        <RarityFilterSheet selectedRarity={rarity} onSelect={filter.setRarity} onClose={closeSheet} />
      )}
      {openSheet === 'sort' && (
        <SortSheet selectedSort={sort} onSelect={filter.setSort} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  control: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  sortButton: { marginLeft: 'auto' },
});
