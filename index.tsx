import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { createDeviceServices } from '@/lib/platform/createDeviceServices';

const services = createDeviceServices();

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
