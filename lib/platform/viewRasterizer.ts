import { captureRef } from 'react-native-view-shot';

import type { ViewRasterizer } from '@/lib/services/images';

export const viewRasterizer: ViewRasterizer = {
  async rasterizeView(viewRef) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
