import { StyleSheet, View } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { createFloatAnimation, createPopAnimation } from '@/components/ui/animations';
import { Illustration } from '@/components/ui/Illustration';
import { KeyframeView } from '@/components/ui/KeyframeView';
import type { IllustrationName } from '@/constants/illustrationNames';
import { useFlexibleSize } from '@/hooks/useFlexibleSize';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const CORNER_STYLES = [
  { top: '0%', left: '0%', transform: [{ rotate: '-12deg' }] },
  { top: '-2%', right: '2%', transform: [{ rotate: '8deg' }] },
  { bottom: '4%', left: '0%', transform: [{ rotate: '-14deg' }] },
  { bottom: '2%', right: '-2%', transform: [{ rotate: '12deg' }] },
] as const;

type Props = { center: IllustrationName; corners: readonly IllustrationName[] };

export function StepPicture({ center, corners }: Props) {
  const reservedHeight = useIsLargeText() ? 600 : 410;
  const size = useFlexibleSize({ reservedHeight, minSize: 96, maxSize: 320 });

  return (
    <View style={[styles.picture, { width: size, height: size }]}>
      {corners.map((name, index) => (
        <View key={name} style={[styles.corner, CORNER_STYLES[index]]}>
          <KeyframeView animation={createFloatAnimation(index * 500)}>
            <Illustration name={name} size={size * 0.23} />
          </KeyframeView>
        </View>
      ))}
      <KeyframeView animation={createPopAnimation()}>
        <Capsule size={size * 0.54}>
          <Illustration name={center} size={size * 0.31} />
        </Capsule>
      </KeyframeView>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute' },
});
