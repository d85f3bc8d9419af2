import { StyleSheet } from 'react-native';

import { Flash } from '@/components/capture/scene/Flash';
import { createPopAnimation } from '@/components/ui/animations';
import { Illustration } from '@/components/ui/Illustration';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { colors } from '@/constants/colors';

type Props = { size: number };

export function EscapeEffects({ size }: Props) {
  return (
    <>
      <Flash color={colors.white} diameter={size * 1.3} />
      <KeyframeView animation={createPopAnimation(350)} style={styles.dash}>
        <Illustration name="dash" size={size * 0.25} />
      </KeyframeView>
    </>
  );
}

const styles = StyleSheet.create({
  dash: { position: 'absolute', left: '-4%', top: '58%' },
});
