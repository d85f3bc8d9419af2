import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { getDailyTargetStates } from '@/lib/dailyTargets/dailyTargetStates';
import { getLabelNames } from '@/lib/i18n/entryNames';
import { cameraStrings } from '@/lib/i18n/strings/camera';

/** The next of today's targets that is still to be found. */
export function DailyTargetPill() {
  const language = useLanguage();
  const strings = useStrings(cameraStrings);
  const target = useQuery(getDailyTargetStates, useToday()).find(({ isFound }) => !isFound);
  const names = target && getLabelNames(target.labelId);

  return (
    <View style={styles.pill}>
      <Illustration name={target?.illustration ?? 'partyPopper'} size={22} />
      <AppText variant="captionStrong" color="white" isCompact numberOfLines={2} style={styles.text}>
        {names
          ? strings.dailyTarget(language === 'ko' ? names.nameKo : names.nameEn)
          : strings.dailyTargetsComplete}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkSurface,
  },
  text: { flexShrink: 1 },
});
