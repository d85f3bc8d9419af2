import { StyleSheet, View } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { RarityTile } from '@/components/entry/RarityTile';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { getDisplayName } from '@/lib/captures/capture';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { entryStrings } from '@/lib/i18n/strings/entry';

type Props = { entry: CollectionEntry; onRename: () => void };

export function EntryHero({ entry, onRename }: Props) {
  const strings = useStrings(entryStrings);
  const displayName = getDisplayName(entry);
  const otherNames = [...new Set([entry.nameKo, entry.nameEn])].filter((name) => name !== displayName);

  return (
    <Card style={styles.card}>
      <RarityTile rarity={entry.rarity} style={styles.tile}>
        <CaptureImage paths={entry} isLarge />
      </RarityTile>
      <View style={styles.caption}>
        <Touchable
          aria-label={joinLabelParts(displayName, ...otherNames, strings.rename)}
          onPress={onRename}
          style={styles.names}
        >
          <View style={styles.nameRow}>
            <AppText variant="title" style={styles.name}>
              {displayName}
            </AppText>
            <Icon name="pencil" size={18} color="primary" />
          </View>
          <AppText variant="caption" color="textSecondary">
            {otherNames.join(' · ')}
          </AppText>
        </Touchable>
        <RarityBadge rarity={entry.rarity} isLarge />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: radii.panel },
  tile: { aspectRatio: 1.42, padding: spacing.lg, borderRadius: radii.card },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  names: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
