import { type ReactNode, useState } from 'react';

import { useAchievementToast } from '@/hooks/useAchievementToast';
import { AttemptControllerContext } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { createAttemptController } from '@/lib/attempt/attemptController';

type Props = { children: ReactNode };

export function AttemptProvider({ children }: Props) {
  const services = useServices();
  const showAchievementToast = useAchievementToast();
  const [controller] = useState(() => createAttemptController(services, showAchievementToast));

  return <AttemptControllerContext value={controller}>{children}</AttemptControllerContext>;
}
