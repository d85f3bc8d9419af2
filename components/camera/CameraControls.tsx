import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraStatus } from '@/components/camera/CameraStatusMessage';
import { LatestCaptureButton } from '@/components/camera/LatestCaptureButton';
import { ResumeAttemptButton } from '@/components/camera/ResumeAttemptButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, gradients } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';

const SHUTTER_SIZE = 80;

type Props = { status: CameraStatus; onShutterPress: () => void };

export function CameraControls({ status, onShutterPress }: Props) {
  const strings = useStrings(cameraStrings);
  const insets = useSafeAreaInsets();
  const isRecognizing = status === 'recognizing';

  return (
    <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
      <View style={styles.side}>
        <LatestCaptureButton isDisabled={isRecognizing} />
      </View>
      <Touchable
        aria-label={strings.shutter}
        disabled={status !== 'ready'}
        onPress={() => onShutterPress()}
        style={styles.shutter}
      >
        <LinearGradient colors={gradients.primary} start={{ x: 0, y: 0 }} style={styles.shutterFace} />
      </Touchable>
      <View style={styles.side}>{!isRecognizing && <ResumeAttemptButton />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.white,
  },
  shutterFace: { flex: 1, borderRadius: radii.pill },
});
