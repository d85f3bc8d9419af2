import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/lib/dates/localDates';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { historyStrings } from '@/lib/i18n/strings/history';

type Props = {
  localDate: string;
  captureCount: number;
  /** The pinned duplicate, which FlashList draws over the rows and outside the list's padding. */
  isSticky: boolean;
};

export function DayHeader({ localDate, captureCount, isSticky }: Props) {
  const strings = useStrings(historyStrings);
  const today = useToday();
  const relativeName = { [today]: strings.today, [addDays(today, -1)]: strings.yesterday }[localDate] ?? null;
  const countText = strings.captureCount(captureCount);

  return (
    <View
      accessible
      role="heading"
      aria-label={joinLabelParts(localDate, relativeName, countText)}
      aria-hidden={isSticky}
      style={[styles.header, isSticky && styles.stickyHeader]}
    >
      <AppText variant="section" isCompact>
        {localDate}
      </AppText>
      <AppText variant="captionStrong" color="textSecondary" isCompact style={styles.relativeName}>
        {relativeName}
      </AppText>
      <AppText variant="captionStrong" color="primaryDark" isCompact>
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.xxs,
  },
  stickyHeader: {
    marginHorizontal: spacing.sm,
    paddingHorizontal: PAGE_MARGIN - spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  relativeName: { flexGrow: 1 },
});
