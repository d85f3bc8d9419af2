import { useLocalSearchParams } from 'expo-router';

import { CollectionBook } from '@/components/collection/CollectionBook';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Page } from '@/components/ui/Page';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

export default function CollectionScreen() {
  const strings = useStrings(collectionStrings);
  // Arriving from a reveal resets the segment, search, filter and scroll offset, which could hide the catch.
  const { attemptId } = useLocalSearchParams<{ attemptId?: string }>();

  return (
    <Page>
      <TabHeader title={strings.title} />
      <CollectionBook key={attemptId} />
    </Page>
  );
}
