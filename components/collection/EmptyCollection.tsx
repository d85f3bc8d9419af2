import { useWindowDimensions } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { StarterSuggestions } from '@/components/collection/StarterSuggestions';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

const CAPSULE_SIZE_PER_WINDOW_HEIGHT = 0.15;

export function EmptyCollection() {
  const strings = useStrings(collectionStrings);
  const { height } = useWindowDimensions();

  return (
    <MessagePanel
      picture={<Capsule size={height * CAPSULE_SIZE_PER_WINDOW_HEIGHT} />}
      title={strings.emptyTitle}
      description={strings.emptyDescription}
    >
      <StarterSuggestions />
      <ExploreButton />
    </MessagePanel>
  );
}
