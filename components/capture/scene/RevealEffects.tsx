import { StyleSheet } from 'react-native';

import { Confetti } from '@/components/capture/scene/Confetti';
import { Particles } from '@/components/capture/scene/Particles';
import { RadialGlow } from '@/components/capture/scene/RadialGlow';
import { REVEAL_INTENSITY } from '@/components/capture/scene/revealIntensity';
import { createPopAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { type Animation, KeyframeView } from '@/components/ui/KeyframeView';
import { colors, rarityColors } from '@/constants/colors';
import { LEGENDARY_RARITY, type Rarity } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

const FLASH: Animation = {
  durationMs: 650,
  keyframes: { 0: { easing: 'decelerate' }, 100: { scale: 1.5, opacity: 0 } },
};
const STAMP: Animation = {
  durationMs: 380,
  delayMs: 500,
  keyframes: {
    0: { scale: 2.6, degrees: -10, opacity: 0, easing: 'accelerate' },
    60: { scale: 0.92, degrees: 12 },
    100: { degrees: 12 },
  },
};

type Props = { rarity: Rarity; size: number; isNewEntry: boolean };

/** What plays in front of the object when the capsule opens. */
export function RevealEffects({ rarity, size, isNewEntry }: Props) {
  const strings = useStrings(commonStrings);
  const { glow, tint } = rarityColors[rarity];
  const isLegendary = rarity === LEGENDARY_RARITY;

  return (
    <>
      <KeyframeView animation={FLASH} style={StyleSheet.absoluteFill}>
        <RadialGlow color={tint} diameter={size * (isLegendary ? 6 : 1.8)} opacity={1} />
      </KeyframeView>
      <Particles particleCount={REVEAL_INTENSITY[rarity].particleCount} color={glow} size={size} />
      {isLegendary && <Confetti />}
      <KeyframeView animation={createPopAnimation(300)} style={styles.leftOrnament}>
        <Illustration name={isLegendary ? 'crown' : 'sparkles'} size={size * (isLegendary ? 0.24 : 0.17)} />
      </KeyframeView>
      <KeyframeView animation={createPopAnimation(420)} style={styles.rightOrnament}>
        <Illustration name="sparkles" size={size * 0.12} />
      </KeyframeView>
      {isNewEntry && (
        <KeyframeView animation={STAMP} style={styles.stamp}>
          <AppText variant="section" color="white" isCompact>
            {strings.newBadge}
          </AppText>
        </KeyframeView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leftOrnament: { position: 'absolute', left: '-8%', top: '4%' },
  rightOrnament: { position: 'absolute', right: '-7%', bottom: '8%' },
  stamp: {
    position: 'absolute',
    top: '2%',
    right: -spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
});
