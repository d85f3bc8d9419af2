import type { FilePicker, PickedFile, ShareService } from '@/lib/services/files';

function toPickedFile(file: File): PickedFile {
  return {
    byteLength: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    dispose: async () => {},
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? toPickedFile(file) : null;
  },
};

/** Downloads the file. */
export const sharing: ShareService = {
  async shareFile(uri) {
    const [href, download] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
};
