import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StarterSuggestions } from '@/components/collection/StarterSuggestions';
import { EntryCard } from '@/components/entry/EntryCard';
import { openEntry } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useQuery } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useStrings';
import { getRecentCaptures } from '@/lib/history/historyQueries';
import { homeStrings } from '@/lib/i18n/strings/home';

const SLOT_INDEXES = [0, 1, 2];

export function RecentCaptures() {
  const strings = useStrings(homeStrings);
  const isLargeText = useIsLargeText();
  const recentCaptures = useQuery(getRecentCaptures);

  if (recentCaptures.length === 0) {
    return (
      <View style={[styles.emptySlot, styles.suggestions]}>
        <AppText role="heading" variant="subtitle" align="center">
          {strings.emptyTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center" style={styles.description}>
          {strings.emptyDescription}
        </AppText>
        <StarterSuggestions />
      </View>
    );
  }

  function renderSlot(index: number) {
    const recent = recentCaptures[index];
    if (!recent) return !isLargeText && <View style={styles.emptySlot} />;
    const { id, labelId, imagePath, thumbPath, cutOutPath } = recent.capture;
    // The card shows this capture's image, not the entry's best one.
    return (
      <EntryCard
        entry={{ ...recent.entry, imagePath, thumbPath, cutOutPath }}
        onPress={() => openEntry(labelId, id)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={strings.recentCaptures}
        trailing={
          <TextButton
            label={strings.openHistory}
            variant="captionStrong"
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <View style={styles.row}>
        {SLOT_INDEXES.map((index) => (
          <View key={index} style={isLargeText ? styles.wideColumn : styles.column}>
            {renderSlot(index)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flex: 1 },
  wideColumn: { width: '48%' },
  emptySlot: {
    flexGrow: 1,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  suggestions: {
    flexGrow: 0,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  description: { marginBottom: spacing.md },
});
