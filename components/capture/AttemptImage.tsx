import { Image } from 'expo-image';
import { View } from 'react-native';

import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

type Props = { attempt: CaptureAttempt; size: number };

/** The cut-out, or the centre square as a rounded photo with a white border. */
export function AttemptImage({ attempt, size }: Props) {
  const { temporaryStore } = useServices();
  const source = { uri: temporaryStore.getUri(attempt.imageFileName) };

  if (attempt.cutOut)
    return (
      <Image
        alt=""
        source={source}
        cachePolicy="none"
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    );

  return (
    <View
      style={{
        margin: size * 0.07,
        padding: size * 0.03,
        borderRadius: size * 0.13,
        backgroundColor: colors.white,
      }}
    >
      <Image
        alt=""
        source={source}
        cachePolicy="none"
        style={{ width: size * 0.8, height: size * 0.8, borderRadius: size * 0.1 }}
      />
    </View>
  );
}
