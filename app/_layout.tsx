import { StatusBar } from 'expo-status-bar';

import { RootStack } from '@/components/navigation/RootStack';
import { AppProviders } from '@/components/startup/AppProviders';
import { DatabaseError } from '@/components/startup/DatabaseError';
import { useStartup } from '@/hooks/useStartup';

export { UnexpectedError as ErrorBoundary } from '@/components/startup/UnexpectedError';

// A link straight to another screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { startup, retryStartup } = useStartup();
  if (startup === null) return null;

  return (
    <>
      <StatusBar style="dark" />
      {startup.status === 'ready' ? (
        <AppProviders services={startup.services}>
          <RootStack initialOnboardingStep={startup.onboardingStep} />
        </AppProviders>
      ) : (
        <DatabaseError onRetry={retryStartup} />
      )}
    </>
  );
}
