import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { colors, gradients } from '@/constants/colors';

const BAND_HEIGHT = 120;
const BLINK: Animation = { durationMs: 260, keyframes: { 0: { opacity: 0.9 }, 100: { opacity: 0 } } };

type Props = { height: number };

/** The shutter's white blink, then a band that sweeps the frozen photo. */
export function ScanEffect({ height }: Props) {
  const sweep: Animation = {
    durationMs: 1100,
    iterationCount: 'infinite',
    keyframes: { 0: { y: -BAND_HEIGHT }, 100: { y: height } },
  };

  return (
    <>
      <KeyframeView animation={sweep} style={styles.band}>
        <LinearGradient colors={gradients.scanLine} style={StyleSheet.absoluteFill} />
      </KeyframeView>
      <KeyframeView animation={BLINK} style={styles.blink} />
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAND_HEIGHT,
    borderBottomWidth: 2,
    borderColor: colors.white,
  },
  blink: { ...StyleSheet.absoluteFill, backgroundColor: colors.white },
});
