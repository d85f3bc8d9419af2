import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { ScanEffect } from '@/components/camera/ScanEffect';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

// iOS crops the photo to the preview and Android does not. At the sensor's 3:4 the two agree.
const ASPECT_RATIO = 3 / 4;
const HEADER_AND_CONTROLS_HEIGHT = 156;
const CORNER_MARKS_PATH =
  'M28 106V88a14 14 0 0 1 14-14h18M240 74h18a14 14 0 0 1 14 14v18M272 286v18a14 14 0 0 1-14 14h-18M60 318H42a14 14 0 0 1-14-14v-18';

type Props = { isScanning: boolean; frozenPhotoUri: string | null; message: ReactNode; children: ReactNode };

export function Viewfinder({ isScanning, frozenPhotoUri, message, children }: Props) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = window.height - insets.top - insets.bottom - HEADER_AND_CONTROLS_HEIGHT;
  const height = Math.min(window.width / ASPECT_RATIO, availableHeight);

  return (
    <View>
      <View style={[styles.frame, { height, width: height * ASPECT_RATIO }]}>
        {children}
        {/* Drawn over the live preview, because pausing it unbinds the camera on Android. */}
        {frozenPhotoUri !== null && (
          <Image alt="" source={{ uri: frozenPhotoUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
        <Svg aria-hidden viewBox="0 0 300 400" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={isScanning ? colors.primaryLight : colors.white}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
        {isScanning && <ScanEffect height={height} />}
      </View>
      <View style={styles.message}>{message}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.onDarkSurface,
  },
  message: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
});
