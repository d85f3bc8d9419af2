import { router } from 'expo-router';

import { ErrorPage } from '@/components/startup/ErrorPage';
import { useStrings } from '@/hooks/useStrings';
import { startupStrings } from '@/lib/i18n/strings/startup';

export default function NotFoundScreen() {
  const strings = useStrings(startupStrings);

  return (
    <ErrorPage
      illustration="compass"
      title={strings.notFoundTitle}
      description={strings.notFoundDescription}
      actionLabel={strings.openHome}
      onAction={() => router.dismissTo('/')}
    />
  );
}
