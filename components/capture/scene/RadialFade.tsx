import { Defs, RadialGradient, Stop } from 'react-native-svg';

type Props = { id: string; color: string; opacity: number };

/** A fill for a ScaledSvg that fades from `opacity` at the centre to nothing at the edge. */
export function RadialFade({ id, color, opacity }: Props) {
  return (
    <Defs>
      <RadialGradient id={id} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
        <Stop offset={0.4} stopColor={color} stopOpacity={opacity * 0.5} />
        <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.16} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}
