import { Capsule } from '@/components/capsule/Capsule';
import { StarterSuggestions } from '@/components/collection/StarterSuggestions';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

export function EmptyCollection() {
  const strings = useStrings(collectionStrings);

  return (
    <MessagePanel
      picture={<Capsule size={128} />}
      title={strings.emptyTitle}
      description={strings.emptyDescription}
    >
      <StarterSuggestions />
      <ExploreButton />
    </MessagePanel>
  );
}
