import { StyleSheet } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { RarityTile } from '@/components/entry/RarityTile';
import { spacing } from '@/constants/layout';
import type { Capture } from '@/lib/captures/capture';

type Props = { capture: Capture };

export function CaptureThumbnail({ capture }: Props) {
  return (
    <RarityTile rarity={capture.rarity} style={styles.tile}>
      <CaptureImage paths={capture} />
    </RarityTile>
  );
}

const styles = StyleSheet.create({
  tile: { width: 60, padding: spacing.xs },
});
