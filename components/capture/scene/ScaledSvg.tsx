import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

const CANVAS_SIZE = 240;

type Props = { width: number; height?: number; children: ReactNode };

/**
 * A 100 by 100 drawing, centred in its parent. Android rasterises an Svg at its layout size, so a small one
 * is scaled up: these drawings are soft and larger than the screen.
 */
export function ScaledSvg({ width, height = width, children }: Props) {
  return (
    <View
      style={[
        styles.canvas,
        { transform: [{ scaleX: width / CANVAS_SIZE }, { scaleY: height / CANVAS_SIZE }] },
      ]}
    >
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="0 0 100 100">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -CANVAS_SIZE / 2,
    marginTop: -CANVAS_SIZE / 2,
  },
});
