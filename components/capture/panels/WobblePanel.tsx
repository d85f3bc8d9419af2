import { StyleSheet, View } from 'react-native';

import { CandidateName } from '@/components/capture/panels/CandidateName';
import { createPopAnimation, createRiseAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { THROW_DURATION_MS } from '@/constants/motion';
import { useBackButton } from '@/hooks/useBackButton';
import { useStrings } from '@/hooks/useStrings';
import type { AttemptCandidate } from '@/lib/attempt/attemptCandidates';
import type { PhaseNamed } from '@/lib/attempt/captureAttempt';
import { MAX_WOBBLE_COUNT } from '@/lib/attempt/captureOutcome';
import { captureStrings } from '@/lib/i18n/strings/capture';

const DOT_SIZE = 14;
const NAME_FADE: Animation = {
  durationMs: THROW_DURATION_MS * 0.6,
  keyframes: { 0: {}, 40: {}, 100: { opacity: 0 } },
};

type Props = { candidate: AttemptCandidate; phase: PhaseNamed<'throwing' | 'locking'> };

/** The name fades while the object shrinks into the capsule, and the dots rise as it lands. */
export function WobblePanel({ candidate, phase }: Props) {
  const strings = useStrings(captureStrings);
  const litDotCount = phase.name === 'throwing' ? phase.startedWobbleCount : MAX_WOBBLE_COUNT;
  // Ignores the back button, which would close the screen just before the outcome shows.
  useBackButton(() => {});

  return (
    <View>
      {litDotCount === 0 && (
        <KeyframeView animation={NAME_FADE} style={styles.name}>
          <CandidateName candidate={candidate} />
        </KeyframeView>
      )}
      <KeyframeView animation={createRiseAnimation(THROW_DURATION_MS * 0.7)}>
        <View aria-hidden style={styles.dots}>
          {Array.from({ length: MAX_WOBBLE_COUNT }, (_, index) => (
            <View key={index} style={styles.dot}>
              {index < litDotCount && (
                <KeyframeView animation={createPopAnimation()} style={[styles.dot, styles.litDot]} />
              )}
            </View>
          ))}
        </View>
        <AppText variant="title" color="white" align="center">
          {phase.name === 'locking' ? strings.locking : strings.wobbling}
        </AppText>
      </KeyframeView>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { position: 'absolute', width: '100%', alignItems: 'center', gap: spacing.xxs },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md, marginVertical: spacing.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.onDarkTrack },
  litDot: { backgroundColor: colors.white },
});
