import { Mutex } from 'async-mutex';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Achievement } from '@/lib/achievements/achievements';
import { updateAchievements } from '@/lib/achievements/achievementStates';
import { trackUnlocks } from '@/lib/analytics/trackEvent';
import { getCapture } from '@/lib/captures/captureQueries';
import { updateCity } from '@/lib/captures/summaries/updateCity';
import { type Database, runInTransaction } from '@/lib/database/database';
import { memoizeByDatabase } from '@/lib/database/memoizeByDatabase';
import { captures } from '@/lib/database/schema';
import { getCityName } from '@/lib/location/cities';
import type { Coordinates } from '@/lib/services/location';
import type { AppServices } from '@/lib/services/services';
import { getSettings } from '@/lib/settings/settings';
import { logError } from '@/lib/utilities/logError';
import { rejectAfterTimeout } from '@/lib/utilities/timers';

/** Per opening of an entry, because geocoders limit the request rate. The next opening continues. */
export const MAX_CITY_LOOKUP_COUNT = 20;

/** Without it, one request that never settles would block every later lookup. */
export const CITY_LOOKUP_TIMEOUT_MS = 10_000;

type CityServices = Pick<AppServices, 'database' | 'location' | 'analytics' | 'clock'>;

const getLookupState = memoizeByDatabase(() => ({
  lock: new Mutex(),
  // Skipped until the next launch, so that coordinates with no address do not exhaust MAX_CITY_LOOKUP_COUNT.
  idsWithoutAddress: new Set<string>(),
}));

const prepareQueries = memoizeByDatabase((connection) => ({
  idsWithoutCity: connection
    .select({ id: captures.id })
    .from(captures)
    .where(
      and(eq(captures.labelId, sql.placeholder('labelId')), isNull(captures.city), isNotNull(captures.lat)),
    )
    .orderBy(desc(captures.capturedTime))
    .limit(sql.placeholder('limit'))
    .prepare(),
  setCity: connection
    .update(captures)
    .set({ city: sql`${sql.placeholder('city')}` })
    .where(eq(captures.id, sql.placeholder('id')))
    .prepare(),
}));

/** Fills in the city of a saved capture. Resolves to the achievements that the city unlocked. */
export function lookUpCaptureCity(services: CityServices, captureId: string): Promise<Achievement[]> {
  return lookUpCities(services, () => [captureId]);
}

/** Retries the entry's newest captures that have no city. Resolves to the achievements that unlocked. */
export function lookUpEntryCities(services: CityServices, labelId: number): Promise<Achievement[]> {
  const { idsWithoutAddress } = getLookupState(services.database);

  return lookUpCities(services, () => {
    const limit = MAX_CITY_LOOKUP_COUNT + idsWithoutAddress.size;
    const rows = prepareQueries(services.database).idsWithoutCity.all({ labelId, limit });
    const ids = rows.map((row) => row.id).filter((id) => !idsWithoutAddress.has(id));
    return ids.slice(0, MAX_CITY_LOOKUP_COUNT);
  });
}

/** One request at a time: Android's geocoder blocks Expo's shared queue. Stops at the first failure. */
function lookUpCities(services: CityServices, getCaptureIds: () => string[]): Promise<Achievement[]> {
  return getLookupState(services.database).lock.runExclusive(async () => {
    const unlockedAchievements: Achievement[] = [];
    try {
      for (const id of getCaptureIds()) unlockedAchievements.push(...(await lookUpCity(services, id)));
    } catch (error) {
      logError(error);
    }
    trackUnlocks(services, unlockedAchievements);
    return unlockedAchievements;
  });
}

async function lookUpCity({ database, location, clock }: CityServices, id: string): Promise<Achievement[]> {
  const coordinates = getPendingCoordinates(database, id);
  if (!coordinates) return [];

  const address = await rejectAfterTimeout(location.reverseGeocode(coordinates), CITY_LOOKUP_TIMEOUT_MS);
  const city = address && getCityName(address);
  if (city === null) {
    getLookupState(database).idsWithoutAddress.add(id);
    return [];
  }

  // The capture may have been deleted or replaced, or the toggle turned off, during the request.
  const currentCoordinates = getPendingCoordinates(database, id);
  if (currentCoordinates?.lat !== coordinates.lat || currentCoordinates.lng !== coordinates.lng) return [];

  return runInTransaction(database, () => {
    prepareQueries(database).setCity.run({ id, city });
    updateCity(database, city, 1);
    return updateAchievements(database, clock);
  });
}

/** The coordinates of a capture that still needs its city. Null for all while city lookup is off. */
function getPendingCoordinates(database: Database, id: string): Coordinates | null {
  const capture = getCapture(database, id);
  if (!capture || capture.city !== null || !getSettings(database).cityLookupEnabled) return null;
  return capture.lat === null || capture.lng === null ? null : { lat: capture.lat, lng: capture.lng };
}
