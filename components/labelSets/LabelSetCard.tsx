import { StyleSheet, View } from 'react-native';

import { SlotButton } from '@/components/labelSets/SlotButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, rarityColors } from '@/constants/colors';
import { LEGENDARY_RARITY } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { getCollectedLabelIds } from '@/lib/collection/collectionQueries';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { calculateLabelSetProgress } from '@/lib/labelSets/labelSetProgress';
import type { LabelSet, LabelSetSlot } from '@/lib/labelSets/labelSets';

const COMPLETE_COLORS = rarityColors[LEGENDARY_RARITY];

type Props = { labelSet: LabelSet; onShowHint: (slot: LabelSetSlot) => void };

export function LabelSetCard({ labelSet, onShowHint }: Props) {
  const strings = useStrings(collectionStrings);
  const title = labelSet.title[useLanguage()];
  const collectedLabelIds = useQuery(getCollectedLabelIds);
  const { collectedCount, slotCount, isComplete } = calculateLabelSetProgress(labelSet, collectedLabelIds);
  const progressLabel = isComplete
    ? strings.labelSetComplete
    : strings.labelSetProgress(collectedCount, slotCount);

  return (
    <Card style={[styles.card, isComplete && styles.completeCard]}>
      <View accessible role="heading" aria-label={joinLabelParts(title, progressLabel)} style={styles.header}>
        <Illustration name={labelSet.illustration} size={40} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="section" style={styles.title}>
              {title}
            </AppText>
            {isComplete ? (
              <View style={styles.completeBadge}>
                <Illustration name="crown" size={16} />
                <AppText variant="captionBold" isCompact style={styles.completeText}>
                  {strings.labelSetComplete}
                </AppText>
              </View>
            ) : (
              <AppText variant="captionBold" color="textSecondary">
                {collectedCount} / {slotCount}
              </AppText>
            )}
          </View>
          <ProgressBar
            progress={collectedCount / slotCount}
            color={isComplete ? COMPLETE_COLORS.glow : colors.primary}
          />
        </View>
      </View>
      <View style={styles.slots}>
        {labelSet.slots.map((slot, index) => (
          // Keyed by index so that a recycled card reuses its slot views.
          <SlotButton
            key={index}
            labelId={slot.labelId}
            fillColor={isComplete ? COMPLETE_COLORS.tint : colors.primaryTint}
            onShowHint={() => onShowHint(slot)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, marginBottom: spacing.sm, padding: spacing.sm },
  completeCard: { borderColor: COMPLETE_COLORS.glow, borderWidth: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    marginVertical: spacing.xs,
  },
  summary: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  completeBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: COMPLETE_COLORS.tint,
  },
  completeText: { color: COMPLETE_COLORS.text },
  slots: { flexDirection: 'row', flexWrap: 'wrap' },
});
