import { StyleSheet, View } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { EntryName } from '@/components/entry/EntryName';
import { NewBadge } from '@/components/entry/NewBadge';
import { RarityTile } from '@/components/entry/RarityTile';
import { RarityStars } from '@/components/rarity/RarityStars';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { type CollectionEntry, isEntryNew } from '@/lib/collection/entryQueries';
import { formatAccessibleName, joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { entry: CollectionEntry; onPress: () => void };

export function EntryCard({ entry, onPress }: Props) {
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const strings = useStrings(collectionStrings);
  const isNew = isEntryNew(entry, useToday());
  const label = joinLabelParts(
    formatAccessibleName(entry, language),
    common.rarityNames[entry.rarity],
    strings.captureCount(entry.captureCount),
    isNew ? common.newBadge : null,
  );

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <RarityTile rarity={entry.rarity}>
        <CaptureImage paths={entry} />
      </RarityTile>
      {isNew && <NewBadge style={styles.newBadge} />}
      <EntryName names={entry} variant="captionBold" numberOfLines={2} style={styles.name} />
      <View style={styles.footer}>
        <RarityStars rarity={entry.rarity} size={11} />
        <AppText variant="label" color="textSecondary">
          ×{formatCount(entry.captureCount)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 5, paddingBottom: spacing.sm },
  newBadge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  name: { flexGrow: 1, marginTop: 6, marginBottom: spacing.xxs, paddingHorizontal: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
