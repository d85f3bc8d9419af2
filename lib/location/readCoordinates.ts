import { LOCATION_TIMEOUT_MS } from '@/constants/game';
import type { Coordinates } from '@/lib/services/location';
import type { AppServices } from '@/lib/services/services';
import { getSettings } from '@/lib/settings/settings';
import { logError } from '@/lib/utilities/logError';
import { rejectAfterTimeout } from '@/lib/utilities/timers';

type LocationServices = Pick<AppServices, 'database' | 'location'>;

/** Resolves to null unless location is enabled, granted and read within LOCATION_TIMEOUT_MS. Never prompts. */
export async function readCoordinates(services: LocationServices): Promise<Coordinates | null> {
  try {
    return await rejectAfterTimeout(readPermittedCoordinates(services), LOCATION_TIMEOUT_MS);
  } catch (error) {
    logError(error);
    return null;
  }
}

async function readPermittedCoordinates({
  database,
  location,
}: LocationServices): Promise<Coordinates | null> {
  if (!getSettings(database).locationEnabled) return null;
  if ((await location.permission.getStatus()) !== 'granted') return null;
  return location.getCoordinates();
}
