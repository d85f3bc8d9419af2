import { toBlob } from 'html-to-image';

import type { ViewRasterizer } from '@/lib/services/images';

const PHONE_PIXEL_RATIO = 3;

/** react-native-view-shot's browser build ignores object-fit, which stretches the cut-out. */
export const viewRasterizer: ViewRasterizer = {
  async rasterizeView({ current: element }) {
    if (!(element instanceof HTMLElement)) throw new Error('viewRef.current is not a mounted element');
    const png = await toBlob(element, { pixelRatio: PHONE_PIXEL_RATIO });
    if (!png) throw new Error('toBlob returned no image');
    return new Uint8Array(await png.arrayBuffer());
  },
};
