import { toByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDemoIllustration } from '@/dev/demo/demoIllustration';
import type { FakeCamera } from '@/dev/fakes/camera';
import { readAsset } from '@/dev/readAsset';
import catPhoto from '@/dev/samples/cat.jpg';
import coffeePhoto from '@/dev/samples/coffee.jpg';
import darkPhoto from '@/dev/samples/dark.jpg';
import type { DevSettings } from '@/dev/settings';
import { devSettings } from '@/dev/settingsStore';
import type { CameraPreviewProps } from '@/lib/services/camera';
import { logError } from '@/lib/utilities/logError';

type Photo = { bytes: Uint8Array; source: number | string };

function getSampleAssetId({ cameraSource, labelId }: DevSettings): number {
  if (cameraSource === 'illustration') return getDemoIllustration(labelId);
  if (cameraSource === 'cat') return catPhoto;
  return cameraSource === 'dark' ? darkPhoto : coffeePhoto;
}

async function loadPhoto(settings: DevSettings): Promise<Photo> {
  const { cameraSource, chosenPhotoBase64 } = settings;
  if (cameraSource === 'file') {
    return { bytes: toByteArray(chosenPhotoBase64), source: `data:image/jpeg;base64,${chosenPhotoBase64}` };
  }
  const assetId = getSampleAssetId(settings);
  return { bytes: await readAsset(assetId), source: assetId };
}

/** Draws the photo that `camera` will return: a sample, an illustration or a chosen file. */
export function createSamplePreview(camera: FakeCamera) {
  return function SamplePreview(props: CameraPreviewProps) {
    const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getValue);
    const [source, setSource] = useState<Photo['source'] | null>(null);

    useEffect(() => {
      loadPhoto(settings).then((photo) => {
        camera.photo = photo.bytes;
        setSource(photo.source);
      }, logError);
    }, [settings]);

    if (source === null) return null;
    return (
      <View style={[StyleSheet.absoluteFill, styles.preview]}>
        <Image source={source} style={StyleSheet.absoluteFill} />
        <camera.Preview {...props} />
      </View>
    );
  };
}

const styles = StyleSheet.create({ preview: { backgroundColor: 'tan' } });
