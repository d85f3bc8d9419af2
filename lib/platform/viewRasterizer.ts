import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { ViewRasterizer } from '@/lib/services/images';

export const viewRasterizer: ViewRasterizer = {
  async rasterizeView(viewRef) {
    return toByteArray(await captureRef(viewRef, { format: 'png', result: 'base64' }));
  },
};
