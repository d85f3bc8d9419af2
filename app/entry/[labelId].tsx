import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { EntryDetail } from '@/components/entry/EntryDetail';
import { InvalidEntry } from '@/components/entry/InvalidEntry';
import { UncollectedEntry } from '@/components/entry/UncollectedEntry';
import { closeScreen } from '@/components/navigation/routes';
import { Page } from '@/components/ui/Page';
import { useQuery } from '@/hooks/useQuery';
import { getEntry } from '@/lib/collection/entryQueries';
import { parseLabelId } from '@/lib/labels/labels';

function EntryContent({ labelId, captureId }: { labelId: number; captureId?: string }) {
  const entry = useQuery(getEntry, labelId);
  const [wasCollected, setWasCollected] = useState(false);
  if (entry !== null && !wasCollected) setWasCollected(true);
  const isDeleted = wasCollected && entry === null;

  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  if (isDeleted) return null;
  if (entry === null) return <UncollectedEntry labelId={labelId} />;
  return <EntryDetail entry={entry} highlightedCaptureId={captureId} />;
}

export default function EntryScreen() {
  const params = useLocalSearchParams<{ labelId: string; captureId?: string }>();
  const labelId = parseLabelId(params.labelId);

  return (
    <Page>
      {labelId === null ? (
        <InvalidEntry />
      ) : (
        <EntryContent key={labelId} labelId={labelId} captureId={params.captureId} />
      )}
    </Page>
  );
}
