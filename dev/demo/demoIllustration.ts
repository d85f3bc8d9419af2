import { ILLUSTRATIONS } from '@/constants/illustrations';
import { DEMO_LABEL_ILLUSTRATIONS } from '@/dev/demo/demoLabels';

export function getDemoIllustration(labelId: number): number {
  return ILLUSTRATIONS[DEMO_LABEL_ILLUSTRATIONS.get(labelId) ?? 'gift'];
}
