import type { PermissionStatus } from '@/lib/services/permissions';
import type { AppServices } from '@/lib/services/services';
import { type SettingsResult, type SettingsServices, updateSettings } from '@/lib/settings/settings';
import { logError } from '@/lib/utilities/logError';

type EnableLocationResult = SettingsResult | { status: 'denied'; permissionStatus: PermissionStatus };

/** Shows the system prompt when it can still be shown. The setting turns on only with the permission. */
export async function enableLocation(
  services: SettingsServices & Pick<AppServices, 'location' | 'flagStore'>,
): Promise<EnableLocationResult> {
  try {
    const permissionStatus = await requestLocationPermission(services);
    if (permissionStatus !== 'granted') return { status: 'denied', permissionStatus };
    return updateSettings(services, { locationEnabled: true });
  } catch (error) {
    logError(error);
    return { status: 'failed' };
  }
}

async function requestLocationPermission(
  services: Pick<AppServices, 'location' | 'flagStore'>,
): Promise<PermissionStatus> {
  const { permission } = services.location;
  const currentStatus = await permission.getStatus();
  if (currentStatus !== 'requestable') return currentStatus;

  await services.flagStore.setFlag('locationPromptShown');
  return permission.request();
}
