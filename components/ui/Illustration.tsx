import { Image } from 'expo-image';
import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrationNames';
import { ILLUSTRATIONS } from '@/constants/illustrations';

type Props = { name: IllustrationName; size: number; tintColor?: string };

export function Illustration({ name, size, tintColor }: Props) {
  return (
    <View aria-hidden>
      <Image
        source={ILLUSTRATIONS[name]}
        style={{ width: size, height: size }}
        contentFit="contain"
        tintColor={tintColor}
      />
    </View>
  );
}
