import { useWindowDimensions } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { StarterSuggestions } from '@/components/collection/StarterSuggestions';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

const CAPSULE_SIZE_PER_WINDOW_HEIGHT = 0.15;
/** In a shorter window the capsule would push Explore behind the tab bar. */
const MIN_WINDOW_HEIGHT_FOR_CAPSULE = 640;

export function EmptyCollection() {
  const strings = useStrings(collectionStrings);
  const { height } = useWindowDimensions();

  return (
    <MessagePanel
      picture={
        height >= MIN_WINDOW_HEIGHT_FOR_CAPSULE && <Capsule size={height * CAPSULE_SIZE_PER_WINDOW_HEIGHT} />
      }
      title={strings.emptyTitle}
      description={strings.emptyDescription}
    >
      <StarterSuggestions />
      <ExploreButton />
    </MessagePanel>
  );
}
