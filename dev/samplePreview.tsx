import { Image } from 'expo-image';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { getDemoIllustration } from '@/dev/demo/demoIllustration';
import type { FakeCamera } from '@/dev/fakes/camera';
import { readAsset } from '@/dev/readAsset';
import catPhoto from '@/dev/samples/cat.jpg';
import coffeePhoto from '@/dev/samples/coffee.jpg';
import darkPhoto from '@/dev/samples/dark.jpg';
import type { DevSettings } from '@/dev/settings';
import { devSettings } from '@/dev/settingsStore';
import type { CameraPreviewProps } from '@/lib/services/camera';
import type { Services } from '@/lib/services/services';
import { logError } from '@/lib/utilities/logError';

const CHOSEN_PHOTO_MAX_EDGE = 1600;

type PhotoServices = Pick<Services, 'filePicker' | 'imageResizer' | 'temporaryStore' | 'generateUuid'>;

type Photo = { bytes: Uint8Array; source: number | string };

function getSampleAssetId({ cameraSource, labelId }: DevSettings): number {
  if (cameraSource === 'illustration') return getDemoIllustration(labelId);
  if (cameraSource === 'cat') return catPhoto;
  return cameraSource === 'dark' ? darkPhoto : coffeePhoto;
}

async function pickPhoto(services: PhotoServices): Promise<Photo | null> {
  const file = await services.filePicker.pickFile();
  if (!file) return null;

  const image = await file.read(0, file.byteLength).finally(file.dispose);
  const bytes = await services.imageResizer.createJpeg(image, { maxEdge: CHOSEN_PHOTO_MAX_EDGE });
  const fileName = `${services.generateUuid()}.jpg`;
  await services.temporaryStore.write(fileName, bytes);
  return { bytes, source: services.temporaryStore.getUri(fileName) };
}

/** Draws the photo that `camera` will return: a sample, an illustration or a chosen file. */
export function createSamplePreview(services: PhotoServices, camera: FakeCamera) {
  function loadPhoto(photo: Photo): Photo['source'] {
    camera.photo = photo.bytes;
    return photo.source;
  }

  return function SamplePreview(props: CameraPreviewProps) {
    const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getValue);
    const assetId = getSampleAssetId(settings);
    const [source, setSource] = useState<Photo['source'] | null>(null);

    useEffect(() => {
      readAsset(assetId).then((bytes) => setSource(loadPhoto({ bytes, source: assetId })), logError);
    }, [assetId]);

    function choosePhoto() {
      pickPhoto(services).then((photo) => photo && setSource(loadPhoto(photo)), logError);
    }

    if (source === null) return null;
    return (
      <View style={styles.preview}>
        <Image source={source} style={StyleSheet.absoluteFill} />
        {settings.cameraSource === 'file' && <Button title="Choose a photo" onPress={choosePhoto} />}
        <camera.Preview {...props} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  preview: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'tan',
  },
});
