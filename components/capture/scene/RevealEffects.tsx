import { StyleSheet } from 'react-native';

import { Confetti } from '@/components/capture/scene/Confetti';
import { Flash } from '@/components/capture/scene/Flash';
import { Particles } from '@/components/capture/scene/Particles';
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
      <Flash color={tint} diameter={size * (isLegendary ? 6 : 1.8)} />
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
          <AppText variant="section" color="white" isCompact numberOfLines={1}>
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
    left: '82%',
    width: 72,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
});
