import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { AppText } from '@/components/ui/AppText';
import { PinchZoomView } from '@/components/ui/PinchZoomView';
import { PAGE_MARGIN, spacing } from '@/constants/layout';
import { useCityName } from '@/hooks/useCityName';
import { useQuery } from '@/hooks/useQuery';
import { getEntryCapture } from '@/lib/collection/entryQueries';
import { formatDateTime } from '@/lib/dates/timestamps';

type Props = { labelId: number; index: number };

export function CaptureImagePage({ labelId, index }: Props) {
  const { width, height } = useWindowDimensions();
  const capture = useQuery(getEntryCapture, labelId, index);
  const cityName = useCityName(capture?.city ?? null);
  if (capture === null) return null;

  return (
    <View style={[styles.page, { width, height }]}>
      <PinchZoomView size={width - 2 * PAGE_MARGIN}>
        <CaptureImage paths={capture} isLarge />
      </PinchZoomView>
      <View accessible style={styles.caption}>
        <AppText variant="section" color="white" align="center" isCompact>
          {formatDateTime(capture.capturedAt)}
        </AppText>
        <AppText color="onDarkSecondary" align="center" isCompact>
          {cityName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  caption: { paddingHorizontal: PAGE_MARGIN },
});
