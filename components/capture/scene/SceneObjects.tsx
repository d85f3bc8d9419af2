import { StyleSheet, View } from 'react-native';

import { AttemptImage } from '@/components/capture/AttemptImage';
import { EscapeEffects } from '@/components/capture/scene/EscapeEffects';
import { LockEffect } from '@/components/capture/scene/LockEffect';
import { RadialGlow } from '@/components/capture/scene/RadialGlow';
import { Rays } from '@/components/capture/scene/Rays';
import { RevealEffects } from '@/components/capture/scene/RevealEffects';
import { getSceneAnimations } from '@/components/capture/scene/sceneAnimations';
import { SceneCapsule } from '@/components/capture/scene/SceneCapsule';
import { createFloatAnimation } from '@/components/ui/animations';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { rarityColors } from '@/constants/colors';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

type Props = { attempt: CaptureAttempt; size: number };

/** The object, the capsule and their effects. Decorative: the panel below states everything in text. */
export function SceneObjects({ attempt, size }: Props) {
  const { phase } = attempt;
  const { rarity } = attempt.selectedCandidate;
  const animations = getSceneAnimations(phase, rarity, size);
  const glowColor = rarityColors[phase.name === 'escaped' ? 1 : rarity].glow;

  return (
    <View aria-hidden style={[styles.scene, { width: size, height: size }]}>
      <RadialGlow color={glowColor} diameter={size * 2.7} opacity={phase.name === 'escaped' ? 0.3 : 0.5} />
      {phase.name === 'caught' && <Rays rarity={rarity} diameter={size * 2.8} />}
      {phase.name === 'locking' && <LockEffect rarity={rarity} size={size} />}
      <KeyframeView animation={animations.object}>
        <KeyframeView animation={createFloatAnimation()}>
          <AttemptImage attempt={attempt} size={size} />
        </KeyframeView>
      </KeyframeView>
      <SceneCapsule attempt={attempt} animations={animations} sceneSize={size} />
      {phase.name === 'caught' && <RevealEffects rarity={rarity} size={size} isNewEntry={phase.isNewEntry} />}
      {phase.name === 'escaped' && <EscapeEffects size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
