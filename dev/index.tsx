import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// import() keeps each platform's packages out of the other's bundle. A conditional require does not.
const PlatformApp = lazy(async () => {
  const { loadApp } = await (Platform.OS === 'web'
    ? import('@/dev/browser/loadApp')
    : import('@/dev/phone/loadApp'));
  return { default: await loadApp() };
});

function DevEntry() {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
