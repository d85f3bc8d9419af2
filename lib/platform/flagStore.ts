import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStore } from '@/lib/services/device';

export const flagStore: FlagStore = {
  getFlag: async (name) => (await AsyncStorage.getItem(name)) === 'true',
  setFlag: (name) => AsyncStorage.setItem(name, 'true'),
};
