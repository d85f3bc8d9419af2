import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EntryName } from '@/components/entry/EntryName';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { type DailyTargetState, getDailyTargetStates } from '@/lib/dailyTargets/dailyTargetStates';
import { formatAccessibleName, getLabelNames, joinLabelParts } from '@/lib/i18n/entryNames';
import { homeStrings } from '@/lib/i18n/strings/home';
import { getCurrentStreak } from '@/lib/stats/streaks';

const MIN_SLOT_WIDTH = 84;

export function DailyTargets() {
  const strings = useStrings(homeStrings);
  const today = useToday();
  const targets = useQuery(getDailyTargetStates, today);
  const streakDays = useQuery(getCurrentStreak, today);

  return (
    <>
      <SectionHeader
        title={strings.dailyTargets}
        trailing={
          streakDays > 0 && (
            <View style={styles.streak}>
              <Illustration name="fire" size={18} />
              <AppText variant="captionStrong" color="primaryDark">
                {strings.streak(streakDays)}
              </AppText>
            </View>
          )
        }
      />
      <View style={styles.row}>
        {targets.map((target) => (
          <DailyTargetSlot key={target.labelId} target={target} />
        ))}
      </View>
    </>
  );
}

function DailyTargetSlot({ target }: { target: DailyTargetState }) {
  const language = useLanguage();
  const strings = useStrings(homeStrings);
  const { fontScale } = useWindowDimensions();
  const names = getLabelNames(target.labelId);
  const label = joinLabelParts(
    formatAccessibleName(names, language),
    target.isFound ? strings.targetFound : strings.targetNotFound,
  );

  return (
    <View
      accessible
      aria-label={label}
      style={[styles.slot, { flexBasis: MIN_SLOT_WIDTH * fontScale }, target.isFound && styles.foundSlot]}
    >
      <Illustration name={target.illustration} size={32} />
      <EntryName names={names} variant="captionBold" align="center" />
      {target.isFound && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={18} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceTranslucent,
  },
  foundSlot: { borderStyle: 'solid', borderColor: colors.successTint, backgroundColor: colors.successTint },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
