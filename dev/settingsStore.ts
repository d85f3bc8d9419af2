import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY, type DevSettings, devSettingsSchema } from '@/dev/settings';
import { createObservable } from '@/lib/utilities/observable';

export const devSettings = createObservable(DEFAULT_DEV_SETTINGS);

/** Stored settings that no longer match the schema are replaced by the defaults. */
export async function loadDevSettings(): Promise<void> {
  const json = await AsyncStorage.getItem(DEV_SETTINGS_KEY);
  devSettings.setValue(devSettingsSchema.catch(DEFAULT_DEV_SETTINGS).parse(JSON.parse(json ?? '{}')));
}

export async function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  const settings = { ...devSettings.getValue(), ...changes };
  await AsyncStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings));
  devSettings.setValue(settings);
}
