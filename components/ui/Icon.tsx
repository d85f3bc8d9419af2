import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors } from '@/constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
