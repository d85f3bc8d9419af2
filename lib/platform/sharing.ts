import { shareAsync } from 'expo-sharing';

import { ignoreErrorCode } from '@/lib/platform/ignoreErrorCode';
import type { ShareService } from '@/lib/services/files';

export const sharing: ShareService = {
  async shareFile(uri, mimeType) {
    await ignoreErrorCode(shareAsync(uri, { mimeType }), 'ERR_SHARING_IN_PROGRESS');
  },
};
