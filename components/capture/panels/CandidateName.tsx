import { StyleSheet, View } from 'react-native';

import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import type { AttemptCandidate } from '@/lib/attempt/attemptCandidates';

const MAX_DISPLAY_NAME_LENGTH = 8;

type Props = { candidate: AttemptCandidate };

export function CandidateName({ candidate }: Props) {
  const { nameKo, nameEn, rarity } = candidate;

  return (
    <>
      <AppText
        role="heading"
        variant={nameKo.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        color="white"
        align="center"
      >
        {nameKo}
      </AppText>
      {nameEn !== nameKo && (
        <AppText color="onDarkSecondary" align="center">
          {nameEn}
        </AppText>
      )}
      <View style={styles.badge}>
        <RarityBadge rarity={rarity} isLarge />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
