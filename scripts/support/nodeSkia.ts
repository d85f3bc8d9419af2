import type { Skia } from '@shopify/react-native-skia/lib/module/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/full';

import { createSkiaImageResizer } from '@/dev/wasm/skiaImageResizer';
import type { ImageResizer } from '@/lib/services/images';

let skiaPromise: Promise<Skia> | undefined;

/** Loads CanvasKit once per process. Only its full build encodes JPEG and WebP. */
export function loadSkia(): Promise<Skia> {
  skiaPromise ??= CanvasKitInit().then(JsiSkApi);
  return skiaPromise;
}

export async function createNodeImageResizer(): Promise<ImageResizer> {
  return createSkiaImageResizer(await loadSkia());
}
