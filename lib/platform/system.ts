import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler, Linking } from 'react-native';

import type { SystemService } from '@/lib/services/device';

export const system: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
  openSettings: () => Linking.openSettings(),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
