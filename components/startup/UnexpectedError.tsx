import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { ErrorPage } from '@/components/startup/ErrorPage';
import { useBaseServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { startupStrings } from '@/lib/i18n/strings/startup';

export function UnexpectedError({ retry }: ErrorBoundaryProps) {
  const { system } = useBaseServices();
  const common = useStrings(commonStrings);
  const strings = useStrings(startupStrings);

  // An error in the first render occurs while the splash screen still covers this page.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <ErrorPage
      illustration="construction"
      title={strings.unexpectedErrorTitle}
      description={strings.unexpectedErrorDescription}
      actionLabel={common.tryAgain}
      onAction={() => void retry()}
    />
  );
}
