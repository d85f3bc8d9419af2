import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/full';

import { createSkiaImageResizer } from '@/dev/wasm/skiaImageResizer';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import type { ImageResizer } from '@/lib/services/images';

let skiaPromise: Promise<SkiaApi> | undefined;

/** Loads CanvasKit once per process. Only its full build encodes JPEG and WebP. */
export function loadSkia(): Promise<SkiaApi> {
  skiaPromise ??= CanvasKitInit().then(JsiSkApi);
  return skiaPromise;
}

export async function createNodeImageResizer(): Promise<ImageResizer> {
  return createSkiaImageResizer(await loadSkia());
}
