import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/hooks/useServices';
import type { Services } from '@/lib/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

type Props = { services: Services };

export function AppRoot({ services }: Props) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
