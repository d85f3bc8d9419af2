import { router } from 'expo-router';
import { View } from 'react-native';

import { CloseButton } from '@/components/navigation/CloseButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { createPopAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { rarityColors } from '@/constants/colors';
import { LEGENDARY_RARITY } from '@/constants/game';
import { useQuery } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useStrings';
import { type CaptureAttempt, isAnimating } from '@/lib/attempt/captureAttempt';
import { getEntry } from '@/lib/collection/entryQueries';
import { captureStrings } from '@/lib/i18n/strings/capture';
import { getEntryNumber } from '@/lib/labels/labels';

type Props = {
  attempt: CaptureAttempt;
  /** 0 on a short screen, where the reveal's title replaces the caption in the bar. */
  titleRowHeight: number;
};

export function CaptureHeader({ attempt, titleRowHeight }: Props) {
  const strings = useStrings(captureStrings);
  const { labelId, rarity } = attempt.selectedCandidate;
  const entry = useQuery(getEntry, labelId);
  const isCaught = attempt.phase.name === 'caught';
  const hasTitleRow = titleRowHeight > 0;
  const isLegendary = rarity === LEGENDARY_RARITY;

  function getCaption(): string | null {
    if (isCaught) return strings.entryNumber(getEntryNumber(labelId));
    if (attempt.phase.name !== 'ready') return null;
    return entry ? strings.repeatEncounter(entry.captureCount) : strings.firstEncounter;
  }

  const title = isCaught && (
    <KeyframeView animation={createPopAnimation(150)}>
      <AppText
        role="heading"
        variant={hasTitleRow ? 'display' : 'subtitle'}
        color="white"
        align="center"
        style={isLegendary && { color: rarityColors[rarity].tint }}
      >
        {isLegendary ? strings.caughtLegendary : strings.caught}
      </AppText>
    </KeyframeView>
  );

  return (
    <>
      <HeaderBar
        leading={
          !isAnimating(attempt) && (
            <CloseButton onPress={isCaught ? () => router.dismissTo('/') : undefined} />
          )
        }
      >
        {isCaught && !hasTitleRow ? (
          title
        ) : (
          <AppText variant="bodyStrong" color="onDarkSecondary" align="center" isCompact>
            {getCaption()}
          </AppText>
        )}
      </HeaderBar>
      {hasTitleRow && <View style={{ height: titleRowHeight }}>{title}</View>}
    </>
  );
}
