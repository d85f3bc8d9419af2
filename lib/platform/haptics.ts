import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/lib/services/device';
import { logError } from '@/lib/utilities/logError';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch(logError);
  },
};
