import { StyleSheet, View } from 'react-native';

import { PanelLayout } from '@/components/capture/panels/PanelLayout';
import { createPopAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useStrings } from '@/hooks/useStrings';
import { MAX_WOBBLE_COUNT } from '@/lib/attempt/captureOutcome';
import { captureStrings } from '@/lib/i18n/strings/capture';

const DOT_SIZE = 14;

type Props = { litDotCount: number; isLocked: boolean };

export function WobblePanel({ litDotCount, isLocked }: Props) {
  const strings = useStrings(captureStrings);
  // The result is seconds away, so the back button is ignored instead of hiding it.
  useBackButton(() => {});

  return (
    <PanelLayout
      details={
        <>
          <View aria-hidden style={styles.dots}>
            {Array.from({ length: MAX_WOBBLE_COUNT }, (_, index) => (
              <View key={index} style={styles.dot}>
                {index < litDotCount && (
                  <KeyframeView animation={createPopAnimation()} style={[styles.dot, styles.litDot]} />
                )}
              </View>
            ))}
          </View>
          <AppText variant="title" color="white">
            {isLocked ? strings.locking : strings.wobbling}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.onDarkTrack },
  litDot: { backgroundColor: colors.white },
});
