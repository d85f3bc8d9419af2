import { router } from 'expo-router';

import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { entryStrings } from '@/lib/i18n/strings/entry';

export function InvalidEntry() {
  const { title } = useStrings(collectionStrings);
  const strings = useStrings(entryStrings);

  return (
    <>
      <StackHeader title={title} />
      <MessagePanel
        picture={<Illustration name="openBook" size={120} />}
        title={strings.invalidTitle}
        description={strings.invalidDescription}
      >
        <Button
          label={strings.openCollection}
          icon="albums"
          onPress={() => router.dismissTo('/collection')}
        />
      </MessagePanel>
    </>
  );
}
