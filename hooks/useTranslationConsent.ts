import { useEffect, useEffectEvent, useState } from 'react';

import { useAttemptController } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { translationStrings } from '@/lib/i18n/strings/translation';
import { updateTranslations } from '@/lib/translation/updateTranslations';
import { logError } from '@/lib/utilities/logError';

/** Downloads the language model on Wi-Fi. Otherwise `isConsentRequired` is true until `grantConsent`. */
export function useTranslationConsent() {
  const services = useServices();
  const strings = useStrings(translationStrings);
  const showToast = useShowToast();
  const { translateCandidates } = useAttemptController();
  const [isConsentRequired, setIsConsentRequired] = useState(false);

  async function translate(hasConsent: boolean) {
    const status = await updateTranslations(services, { hasConsent });
    setIsConsentRequired(status === 'consentRequired');
    if (status === 'complete') await translateCandidates();
    if (status === 'failed' && hasConsent) showToast(strings.downloadFailed);
  }

  const translateWithoutConsent = useEffectEvent(() => translate(false).catch(logError));
  useEffect(() => void translateWithoutConsent(), []);

  function grantConsent() {
    setIsConsentRequired(false);
    translate(true).catch(logError);
  }

  return { isConsentRequired, grantConsent };
}
