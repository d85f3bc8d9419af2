import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import { useStrings } from '@/hooks/useStrings';
import { useTranslationConsent } from '@/hooks/useTranslationConsent';
import { translationStrings } from '@/lib/i18n/strings/translation';

/** Mounted while a name is still in English. Off Wi-Fi it offers the download, without interrupting the throw. */
export function TranslationPrompt() {
  const strings = useStrings(translationStrings);
  const { isConsentRequired, grantConsent } = useTranslationConsent();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  if (!isConsentRequired) return null;

  function handleDownload() {
    closeDialog();
    grantConsent();
  }

  return (
    <>
      <TextButton
        label={strings.showConsent}
        color="white"
        isUnderlined
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          illustration="openBook"
          title={strings.consentTitle}
          description={strings.consentDescription}
          onRequestClose={closeDialog}
        >
          <Button label={strings.download} onPress={handleDownload} />
          <Button label={strings.waitForWifi} variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
