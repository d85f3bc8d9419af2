import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/TextField';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { RESET_WORD } from '@/lib/reset/resetData';

type Props = { error: string | null; isPending: boolean; onSubmit: () => void; onCancel: () => void };

export function ResetForm({ error, isPending, onSubmit, onCancel }: Props) {
  const strings = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const [text, setText] = useState('');

  return (
    <>
      <TextField
        label={strings.resetFieldLabel}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        readOnly={isPending}
        onChangeText={setText}
      />
      <ButtonRow>
        <Button label={common.cancel} variant="secondary" isDisabled={isPending} onPress={onCancel} />
        <Button
          label={strings.reset}
          variant="danger"
          isDisabled={text !== RESET_WORD}
          isBusy={isPending}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );
}
