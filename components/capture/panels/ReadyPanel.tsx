import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CandidateSheet } from '@/components/capture/CandidateSheet';
import { CandidateName } from '@/components/capture/panels/CandidateName';
import { PanelLayout } from '@/components/capture/panels/PanelLayout';
import { TranslationPrompt } from '@/components/capture/TranslationPrompt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';
import { colors, rarityColors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttemptController } from '@/hooks/useAttempt';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';
import { calculateCaptureChance } from '@/lib/attempt/captureOutcome';
import { formatAccessibleName, joinLabelParts } from '@/lib/i18n/entryNames';
import { formatPercent } from '@/lib/i18n/formatCount';
import { captureStrings } from '@/lib/i18n/strings/capture';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { attempt: CaptureAttempt };

export function ReadyPanel({ attempt }: Props) {
  const language = useLanguage();
  const strings = useStrings(captureStrings);
  const { rarityNames } = useStrings(commonStrings);
  const { throwCapsule } = useAttemptController();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidate = attempt.selectedCandidate;
  const chance = calculateCaptureChance(candidate.rarity, candidate.confidence);
  useAnnouncement(
    joinLabelParts(
      formatAccessibleName({ ...candidate, customName: null }, language),
      rarityNames[candidate.rarity],
    ),
  );

  return (
    <PanelLayout
      details={
        <>
          <CandidateName candidate={candidate} />
          <View style={styles.links}>
            <TextButton
              label={strings.showCandidates}
              color="onDarkSecondary"
              variant="body"
              isUnderlined
              onPress={() => setIsSheetOpen(true)}
            />
            {candidate.nameKo === candidate.nameEn && <TranslationPrompt />}
          </View>
        </>
      }
    >
      <View accessible style={styles.chance}>
        <AppText color="onDarkSecondary">{strings.chance}</AppText>
        <AppText variant="bodyBold" color="white">
          {formatPercent(chance)}
        </AppText>
      </View>
      <ProgressBar
        progress={chance}
        color={rarityColors[candidate.rarity].glow}
        trackColor={colors.onDarkSurface}
      />
      <Button label={strings.throwCapsule} size="large" onPress={throwCapsule} style={styles.button} />
      {isSheetOpen && <CandidateSheet attempt={attempt} onClose={() => setIsSheetOpen(false)} />}
    </PanelLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
  chance: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { marginTop: spacing.sm },
});
