import type { Analytics } from '@/lib/services/analytics';

/** No analytics vendor is integrated, so events have no destination. */
export const analytics: Analytics = {
  track: () => {},
  setEnabled: () => {},
};
