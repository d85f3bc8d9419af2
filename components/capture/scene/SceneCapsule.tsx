import { StyleSheet } from 'react-native';

import { CapsuleBottom } from '@/components/capsule/CapsuleBottom';
import { CapsuleTop } from '@/components/capsule/CapsuleTop';
import { AttemptImage } from '@/components/capture/AttemptImage';
import { RadialGlow } from '@/components/capture/scene/RadialGlow';
import {
  CAPSULE_SCALE,
  CONTENT_OFFSET,
  CONTENT_SCALE,
  type SceneAnimations,
} from '@/components/capture/scene/sceneAnimations';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { colors, rarityColors } from '@/constants/colors';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

type Props = { attempt: CaptureAttempt; animations: SceneAnimations; sceneSize: number };

export function SceneCapsule({ attempt, animations, sceneSize }: Props) {
  const size = sceneSize * CAPSULE_SCALE;

  return (
    <>
      <KeyframeView
        animation={animations.shadow}
        style={[styles.layer, { top: sceneSize * 0.93, bottom: sceneSize * 0.07 }]}
      >
        <RadialGlow color={colors.sceneShadow} diameter={size * 0.95} opacity={0.7} aspectRatio={6} />
      </KeyframeView>
      <KeyframeView animation={animations.capsule} style={[styles.capsule, { width: size, height: size }]}>
        <KeyframeView animation={animations.tilt} style={styles.layer}>
          <KeyframeView animation={animations.content} style={{ top: sceneSize * CONTENT_OFFSET }}>
            <AttemptImage attempt={attempt} size={sceneSize * CONTENT_SCALE} />
          </KeyframeView>
          <KeyframeView animation={animations.top} style={styles.layer}>
            <CapsuleTop />
          </KeyframeView>
          <KeyframeView animation={animations.bottom} style={styles.layer}>
            <CapsuleBottom gradient={rarityColors[attempt.selectedCandidate.rarity].capsule} />
          </KeyframeView>
        </KeyframeView>
      </KeyframeView>
    </>
  );
}

const styles = StyleSheet.create({
  capsule: { position: 'absolute' },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
