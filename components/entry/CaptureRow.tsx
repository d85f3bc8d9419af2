import { StyleSheet, View } from 'react-native';

import { CaptureThumbnail } from '@/components/entry/CaptureThumbnail';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, shadows } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useCityName } from '@/hooks/useCityName';
import { useStrings } from '@/hooks/useStrings';
import type { Capture } from '@/lib/captures/capture';
import { formatDateTime } from '@/lib/dates/timestamps';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { commonStrings } from '@/lib/i18n/strings/common';
import { entryStrings } from '@/lib/i18n/strings/entry';

type Props = { capture: Capture; isHighlighted: boolean; onView: () => void; onDelete: () => void };

export function CaptureRow({ capture, isHighlighted, onView, onDelete }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(entryStrings);
  const cityName = useCityName(capture.city);
  const dateTime = formatDateTime(capture.capturedAt);
  const confidence = strings.confidence(capture.confidence);

  return (
    <Card style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <Touchable
        aria-label={joinLabelParts(dateTime, cityName, confidence, common.rarityNames[capture.rarity])}
        aria-selected={isHighlighted}
        accessibilityHint={strings.viewImage}
        onPress={onView}
        style={styles.summary}
      >
        <CaptureThumbnail capture={capture} />
        <View style={styles.text}>
          <AppText variant="bodyBold" isCompact>
            {dateTime}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {cityName} · {confidence}
          </AppText>
          <RarityBadge rarity={capture.rarity} />
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={strings.deleteCapture(dateTime)}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  highlightedRow: { borderColor: colors.primary, boxShadow: shadows.raised },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
