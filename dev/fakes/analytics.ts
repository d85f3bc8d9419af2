import type { Analytics, AnalyticsEvent } from '@/lib/services/analytics';

export type FakeAnalytics = Analytics & { events: AnalyticsEvent[]; isEnabled: boolean };

export function createFakeAnalytics(): FakeAnalytics {
  const analytics: FakeAnalytics = {
    events: [],
    isEnabled: true,
    track(event) {
      if (analytics.isEnabled) analytics.events.push(event);
    },
    setEnabled(isEnabled) {
      analytics.isEnabled = isEnabled;
    },
  };
  return analytics;
}
