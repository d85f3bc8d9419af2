import type { Achievement } from '@/lib/achievements/achievements';
import type { AnalyticsEvent } from '@/lib/services/analytics';
import type { AppServices } from '@/lib/services/services';
import { getSettings } from '@/lib/settings/settings';
import { logError } from '@/lib/utilities/logError';

type AnalyticsServices = Pick<AppServices, 'database' | 'analytics'>;

/** Enforces the opt-out whatever the adapter does. Never throws, so that analytics cannot fail an action. */
export function trackEvent({ database, analytics }: AnalyticsServices, event: AnalyticsEvent): void {
  try {
    if (getSettings(database).analyticsEnabled) analytics.track(event);
  } catch (error) {
    logError(error);
  }
}

export function trackUnlocks(services: AnalyticsServices, achievements: readonly Achievement[]): void {
  for (const { id } of achievements) {
    trackEvent(services, { name: 'achievement_unlocked', achievementId: id });
  }
}

/** Passes the stored setting to the adapter, whose SDK may send events of its own. */
export function syncAnalyticsEnabled({ database, analytics }: AnalyticsServices): void {
  analytics.setEnabled(getSettings(database).analyticsEnabled);
}
