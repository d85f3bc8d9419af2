import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { getDisplayName } from '@/lib/captures/capture';
import { renameEntry } from '@/lib/captures/renameEntry';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { commonStrings } from '@/lib/i18n/strings/common';
import { entryStrings } from '@/lib/i18n/strings/entry';

type Props = { entry: CollectionEntry; onClose: () => void };

export function RenameDialog({ entry, onClose }: Props) {
  const services = useServices();
  const common = useStrings(commonStrings);
  const strings = useStrings(entryStrings);
  const initialName = getDisplayName(entry);
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function saveName(customName: string | null) {
    const { status } = renameEntry(services, entry.labelId, customName);
    if (status === 'renamed') onClose();
    else setError(strings.renameErrors[status]);
  }

  function submitText() {
    saveName(text === entry.nameKo ? null : text);
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  return (
    <Dialog title={strings.rename} onRequestClose={onClose}>
      <TextField
        label={strings.nameLabel}
        error={error}
        defaultValue={initialName}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button label={common.cancel} variant="secondary" onPress={onClose} />
        <Button label={strings.save} onPress={submitText} />
      </ButtonRow>
      {entry.customName !== null && (
        <TextButton
          label={strings.restoreName(entry.nameKo)}
          variant="captionStrong"
          onPress={() => saveName(null)}
        />
      )}
    </Dialog>
  );
}
