import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { deleteFileIfExists } from '@/lib/platform/fileStore';
import { ignoreErrorCode } from '@/lib/platform/ignoreErrorCode';
import type { FilePicker, PickedFile } from '@/lib/services/files';

function openPickedFile(file: File): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteLength: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async dispose() {
      handle.close();
      deleteFileIfExists(file);
    },
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    // A JSON filter greys out valid files on providers that report another MIME type.
    const request = getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const result = await ignoreErrorCode(request, 'ERR_PICKING_IN_PROGRESS');
    const asset = result?.assets?.[0];
    return asset ? openPickedFile(new File(asset.uri)) : null;
  },
};
