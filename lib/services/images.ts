import type { RefObject } from 'react';
import type { View } from 'react-native';

export type JpegOptions = {
  /** A smaller image is never upscaled. */
  maxEdge: number;
  cropToCenterSquare?: boolean;
};

export type ImageResizer = {
  /** Resolves to a JPEG at JPEG_QUALITY. Rejects when `image` cannot be decoded. */
  createJpeg: (image: Uint8Array, options: JpegOptions) => Promise<Uint8Array>;
};

export type ViewRasterizer = {
  /** Resolves to a PNG of the mounted view. */
  rasterizeView: (viewRef: RefObject<View | null>) => Promise<Uint8Array>;
};
