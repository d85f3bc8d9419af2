import { useEffect, useEffectEvent } from 'react';

import { useBaseServices } from '@/hooks/useServices';

/** Calls `onPress` instead of navigating back, while the calling component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { system } = useBaseServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => system.interceptBackButton(() => handlePress()), [system]);
}
