import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

// import() keeps each platform's packages out of the other's bundle. A conditional require does not.
const PlatformApp = lazy(async () => {
  const { loadApp } = await (Platform.OS === 'web'
    ? import('@/dev/browser/loadApp')
    : import('@/dev/phone/loadApp'));
  return { default: await loadApp() };
});

function DevEntry() {
  return (
    <Suspense fallback={<ActivityIndicator size="large" style={StyleSheet.absoluteFill} />}>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
