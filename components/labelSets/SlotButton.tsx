import { StyleSheet, View } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { EntryName } from '@/components/entry/EntryName';
import { openEntry } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { getEntry } from '@/lib/collection/entryQueries';
import { formatAccessibleName, getLabelNames, joinLabelParts } from '@/lib/i18n/entryNames';
import { collectionStrings } from '@/lib/i18n/strings/collection';

type Props = { labelId: number; fillColor: string; onShowHint: () => void };

/** Opens the entry when the label is collected, and calls `onShowHint` otherwise. */
export function SlotButton({ labelId, fillColor, onShowHint }: Props) {
  const language = useLanguage();
  const strings = useStrings(collectionStrings);
  const width = useIsLargeText() ? '50%' : '25%';
  const entry = useQuery(getEntry, labelId);
  const names = entry ?? getLabelNames(labelId);

  return (
    <Touchable
      aria-label={joinLabelParts(formatAccessibleName(names, language), entry ? null : strings.notCollected)}
      onPress={() => (entry ? openEntry(labelId) : onShowHint())}
      style={[styles.slot, { width }]}
    >
      <View style={[styles.tile, entry ? { backgroundColor: fillColor } : styles.emptyTile]}>
        {entry ? (
          <CaptureImage paths={entry} />
        ) : (
          <AppText variant="title" color="muted">
            ?
          </AppText>
        )}
      </View>
      <EntryName
        names={names}
        variant={entry ? 'labelBold' : 'label'}
        color={entry ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={2}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.xs, padding: spacing.xs },
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: radii.md,
  },
  emptyTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
});
