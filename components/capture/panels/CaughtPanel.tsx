import { router } from 'expo-router';

import { AnnouncementCarousel } from '@/components/capture/AnnouncementCarousel';
import { CandidateName } from '@/components/capture/panels/CandidateName';
import { PanelLayout } from '@/components/capture/panels/PanelLayout';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { CaptureAttempt, PhaseNamed } from '@/lib/attempt/captureAttempt';
import { describeAnnouncement } from '@/lib/i18n/describeAnnouncement';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { captureStrings } from '@/lib/i18n/strings/capture';

type Props = { attempt: CaptureAttempt; phase: PhaseNamed<'caught'> };

export function CaughtPanel({ attempt, phase }: Props) {
  const { id: attemptId, selectedCandidate: candidate } = attempt;
  const language = useLanguage();
  const strings = useStrings(captureStrings);
  const contents = phase.announcements.map((announcement) => describeAnnouncement(announcement, language));
  useAnnouncement(
    joinLabelParts(
      strings.caughtAnnouncement(candidate),
      ...contents.flatMap(({ caption, title }) => [caption, title]),
    ),
  );

  return (
    <PanelLayout details={<CandidateName candidate={candidate} />}>
      <AnnouncementCarousel contents={contents} />
      <Button label={strings.exploreAgain} onPress={() => router.dismissTo('/camera')} />
      <Button
        label={strings.viewInCollection}
        variant="onDark"
        onPress={() => router.dismissTo({ pathname: '/collection', params: { attemptId } })}
      />
    </PanelLayout>
  );
}
