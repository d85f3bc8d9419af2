import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useStrings } from '@/hooks/useStrings';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { statsStrings } from '@/lib/i18n/strings/stats';

const TOTAL_KEYS = ['captureCount', 'entryCount', 'cityCount'] as const;
const MIN_FIVE_DIGIT_COUNT = 10_000;
/** The cards wrap when the system text size leaves no room for three. */
const MIN_CARD_WIDTH = 86;

type Props = { totals: Record<(typeof TOTAL_KEYS)[number], number> };

export function StatTotals({ totals }: Props) {
  const strings = useStrings(statsStrings);
  const { fontScale } = useWindowDimensions();
  const valueVariant = totals.captureCount < MIN_FIVE_DIGIT_COUNT ? 'title' : 'subtitle';

  return (
    <View style={styles.row}>
      {TOTAL_KEYS.map((key) => (
        <Card
          key={key}
          accessible
          aria-label={joinLabelParts(strings.totals[key], formatCount(totals[key]))}
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE) }]}
        >
          <AppText variant={valueVariant} color="primaryDark">
            {formatCount(totals[key])}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center" isCompact>
            {strings.totals[key]}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.md },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
