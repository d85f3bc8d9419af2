import { StyleSheet, View } from 'react-native';

import { CaptureThumbnail } from '@/components/entry/CaptureThumbnail';
import { EntryName } from '@/components/entry/EntryName';
import { openEntry } from '@/components/navigation/routes';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { useCityName } from '@/hooks/useCityName';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { Capture } from '@/lib/captures/capture';
import { getLocalTime } from '@/lib/dates/timestamps';
import { formatAccessibleName, joinLabelParts } from '@/lib/i18n/entryNames';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { capture: Capture };

export function HistoryRow({ capture }: Props) {
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const cityName = useCityName(capture.city);
  const time = getLocalTime(capture.capturedAt);
  const label = joinLabelParts(
    formatAccessibleName(capture, language),
    time,
    cityName,
    common.rarityNames[capture.rarity],
  );

  return (
    <Card aria-label={label} onPress={() => openEntry(capture.labelId, capture.id)} style={styles.row}>
      <CaptureThumbnail capture={capture} />
      <View style={styles.content}>
        <View style={styles.text}>
          <EntryName names={capture} variant="bodyBold" numberOfLines={2} />
          <AppText variant="caption" color="textSecondary">
            {time} · {cityName}
          </AppText>
        </View>
        <RarityBadge rarity={capture.rarity} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  // The badge wraps below the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1, gap: spacing.xxs },
});
