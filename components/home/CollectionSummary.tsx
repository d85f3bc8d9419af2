import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { RarityCounts } from '@/components/home/RarityCounts';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, gradients, rarityColors, shadows } from '@/constants/colors';
import { LEGENDARY_RARITY } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { getCollectorLevel } from '@/lib/collectorLevel/collectorLevel';
import { formatCollectorLevel } from '@/lib/i18n/formatCollectorLevel';
import { homeStrings } from '@/lib/i18n/strings/home';
import { getStats } from '@/lib/stats/statsQueries';

export function CollectionSummary() {
  const language = useLanguage();
  const strings = useStrings(homeStrings);
  const { captureCount, entryCount, byRarity } = useQuery(getStats);
  const collectorLevel = getCollectorLevel(entryCount);
  const { minimumEntryCount, nextLevelEntryCount } = collectorLevel;
  const isHighestLevel = nextLevelEntryCount === null;
  const progress = isHighestLevel
    ? 1
    : (entryCount - minimumEntryCount) / (nextLevelEntryCount - minimumEntryCount);
  const progressText = isHighestLevel
    ? strings.highestLevel
    : strings.remainingEntryCount(nextLevelEntryCount - entryCount);

  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={gradients.summary}
        locations={[0, 0.55, 0.72, 1]}
        start={{ x: 0, y: 0.1 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.header}>
          <View accessible style={styles.totals}>
            <AppText variant="captionStrong" color="white">
              {formatCollectorLevel(collectorLevel, language)}
            </AppText>
            <View style={styles.count}>
              <AppText variant="display" color="white">
                {strings.captureCount(captureCount)}
              </AppText>
              <AppText variant="subtitle" color="white">
                {strings.captureCountSuffix}
              </AppText>
            </View>
          </View>
          <Capsule size={68} gradient={rarityColors[LEGENDARY_RARITY].capsule} tiltDegrees={14} />
        </View>
        <ProgressBar progress={progress} color={colors.white} trackColor={colors.onDarkTrack} />
        <AppText variant="captionStrong" color="white" style={styles.progressText}>
          {strings.entryCount(entryCount)} · {progressText}
        </AppText>
        <RarityCounts byRarity={byRarity} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    marginTop: spacing.xxs,
    marginBottom: spacing.md,
    borderRadius: radii.panel,
    boxShadow: shadows.raised,
  },
  card: { gap: spacing.sm, padding: 18, paddingTop: spacing.lg, borderRadius: radii.panel },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  totals: { flex: 1, gap: spacing.xxs },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  // White text has 4.5:1 contrast only over the dark end of the gradient.
  progressText: { maxWidth: '80%', marginBottom: spacing.xs },
});
