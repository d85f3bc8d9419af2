import { useCallback, useEffect, useState } from 'react';

import { useAttemptController } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { translationStrings } from '@/lib/i18n/strings/translation';
import { type TranslationStatus, updateTranslations } from '@/lib/translation/updateTranslations';
import { logError } from '@/lib/utilities/logError';

/** Downloads the language model on Wi-Fi. Otherwise `isConsentRequired` is true until `grantConsent`. */
export function useTranslationConsent() {
  const services = useServices();
  const strings = useStrings(translationStrings);
  const showToast = useShowToast();
  const { translateCandidates } = useAttemptController();
  const [isConsentRequired, setIsConsentRequired] = useState(false);

  const translateNames = useCallback(
    async (hasConsent: boolean): Promise<TranslationStatus> => {
      const status = await updateTranslations(services, { hasConsent });
      if (status === 'complete') await translateCandidates();
      return status;
    },
    [services, translateCandidates],
  );

  useEffect(() => {
    translateNames(false).then((status) => setIsConsentRequired(status === 'consentRequired'), logError);
  }, [translateNames]);

  function grantConsent() {
    setIsConsentRequired(false);
    translateNames(true).then((status) => {
      if (status === 'failed') showToast(strings.downloadFailed);
    }, logError);
  }

  return { isConsentRequired, grantConsent };
}
