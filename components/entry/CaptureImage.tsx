import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import type { ImagePaths } from '@/lib/captures/capture';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = {
  paths: ImagePaths;
  /** Uses imagePath instead of thumbPath when there is no cut-out. */
  isLarge?: boolean;
};

/** Fills its parent. */
export function CaptureImage({ paths, isLarge }: Props) {
  const { imageStore } = useServices();
  const strings = useStrings(commonStrings);
  // A file name instead of a boolean, so that a recycled list cell does not inherit the failure.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const isCutOut = paths.cutOutPath !== null;
  const fileName = paths.cutOutPath ?? (isLarge ? paths.imagePath : paths.thumbPath);

  if (fileName === null || fileName === failedFileName) {
    return (
      <View accessible role="img" aria-label={strings.missingImage} style={styles.container}>
        <View style={[styles.frame, styles.placeholder]}>
          <Icon name="image-outline" size={isLarge ? 56 : 22} color="textSecondary" />
          {isLarge && (
            <AppText variant="captionStrong" color="textSecondary" isCompact>
              {strings.missingImage}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={isCutOut ? styles.fill : [styles.frame, styles.border, isLarge && styles.largeBorder]}>
        <Image
          alt=""
          source={{ uri: imageStore.getUri(fileName) }}
          recyclingKey={fileName}
          cachePolicy="memory"
          contentFit={isCutOut ? 'contain' : 'cover'}
          onError={() => setFailedFileName(fileName)}
          style={[styles.fill, !isCutOut && styles.photo]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  fill: { width: '100%', height: '100%' },
  frame: { height: '94%', maxWidth: '94%', aspectRatio: 1, borderRadius: radii.sm + 3 },
  border: { padding: 3, backgroundColor: colors.white, boxShadow: shadows.card },
  largeBorder: { padding: 6, borderRadius: radii.sm + 6 },
  photo: { borderRadius: radii.sm },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
