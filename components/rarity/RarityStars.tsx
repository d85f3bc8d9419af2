import Svg, { Path } from 'react-native-svg';

import { rarityColors } from '@/constants/colors';
import { RARITIES, type Rarity } from '@/constants/game';

const STAR_BOX_SIZE = 24;
const STAR_PATH = 'M12 1.5l3.1 6.9 7.5.8-5.6 5 1.6 7.4-6.6-3.8-6.6 3.8L7 14.2l-5.6-5 7.5-.8z';

type Props = { rarity: Rarity; size: number };

/** Decorative: the containing control's label names the rarity. */
export function RarityStars({ rarity, size }: Props) {
  return (
    <Svg
      aria-hidden
      width={size * rarity}
      height={size}
      viewBox={`0 0 ${STAR_BOX_SIZE * rarity} ${STAR_BOX_SIZE}`}
    >
      {RARITIES.slice(0, rarity).map((_, index) => (
        <Path
          key={index}
          d={STAR_PATH}
          transform={`translate(${index * STAR_BOX_SIZE} 0)`}
          fill={rarityColors[rarity].text}
        />
      ))}
    </Svg>
  );
}
