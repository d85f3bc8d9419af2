import { StyleSheet, View } from 'react-native';

import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceItem } from '@/components/ui/ChoiceItem';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { spacing } from '@/constants/layout';
import { useAttemptController } from '@/hooks/useAttempt';
import { useStrings } from '@/hooks/useStrings';
import type { AttemptCandidate } from '@/lib/attempt/attemptCandidates';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';
import { calculateCaptureChance } from '@/lib/attempt/captureOutcome';
import { formatPercent } from '@/lib/i18n/formatCount';
import { captureStrings } from '@/lib/i18n/strings/capture';

type Props = { attempt: CaptureAttempt; onClose: () => void };

export function CandidateSheet({ attempt, onClose }: Props) {
  const strings = useStrings(captureStrings);
  const { selectCandidate, discardAttempt } = useAttemptController();
  const otherCandidates = attempt.candidates.filter(
    ({ labelId }) => labelId !== attempt.selectedCandidate.labelId,
  );

  function handleSelect(candidate: AttemptCandidate) {
    selectCandidate(candidate);
    onClose();
  }

  return (
    <ChoiceSheet
      title={strings.showCandidates}
      description={
        otherCandidates.length > 0 ? strings.candidatesDescription : strings.noCandidatesDescription
      }
      onClose={onClose}
    >
      {otherCandidates.map((candidate) => (
        <Card key={candidate.labelId} onPress={() => handleSelect(candidate)} style={styles.candidate}>
          <View style={styles.names}>
            <AppText variant="section">{candidate.nameKo}</AppText>
            <AppText variant="caption" color="textSecondary">
              {candidate.nameEn}
            </AppText>
          </View>
          <View style={styles.details}>
            <RarityBadge rarity={candidate.rarity} />
            <AppText variant="label" color="textSecondary" isCompact>
              {strings.chance} {formatPercent(calculateCaptureChance(candidate.rarity, candidate.confidence))}
            </AppText>
          </View>
        </Card>
      ))}
      <ChoiceItem icon="camera-reverse" title={strings.retake} onPress={discardAttempt} />
    </ChoiceSheet>
  );
}

const styles = StyleSheet.create({
  candidate: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  names: { flex: 1 },
  details: { alignItems: 'flex-end', gap: spacing.xs },
});
