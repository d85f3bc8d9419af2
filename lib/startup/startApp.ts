import { syncAnalyticsEnabled } from '@/lib/analytics/trackEvent';
import { openDatabase } from '@/lib/database/database';
import type { AppServices, Services } from '@/lib/services/services';
import { logError } from '@/lib/utilities/logError';

export type StartupResult = { status: 'ready'; services: AppServices } | { status: 'databaseError' };

/** The work that the first screen waits for. It reads no image and loads no model. */
export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const appServices = { ...services, database: await openDatabase(services.openSqlDatabase()) };
    syncAnalyticsEnabled(appServices);
    return { status: 'ready', services: appServices };
  } catch (error) {
    logError(error);
    return { status: 'databaseError' };
  }
}
