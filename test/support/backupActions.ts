import { screen, userEvent } from '@testing-library/react-native';

import { encodeFile } from '@/test/support/backups';
import { pressButton } from '@/test/support/interactions';
import type { TestServices } from '@/test/support/services';

/** Presses Restore in Settings, with `content` as the file that the user picks. */
export async function pickBackupFile(
  services: TestServices,
  content: Uint8Array | string | object,
): Promise<void> {
  services.filePicker.file = encodeFile(content);
  await pressButton('Restore');
}

/** Opens the reset dialog in Settings and types `text` into its confirmation field. */
export async function typeResetWord(text: string): Promise<void> {
  await pressButton('Reset all data');
  await userEvent.type(screen.getByLabelText('Type RESET in capital letters'), text);
}

/** Holds every image decode, and so any backup or restore, until the returned function is called. */
export function pauseImageDecoding({ imageResizer }: TestServices): () => void {
  const { createJpeg } = imageResizer;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  imageResizer.createJpeg = (image, options) => resumed.then(() => createJpeg(image, options));
  return resume;
}
