import { Directory, File, Paths } from 'expo-file-system';

type Size = { width: number; height: number };

export const OUTPUT_DIRECTORY = new Directory(Paths.cache, 'ImageManipulator');
export const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0x01, 0xff, 0xd9);

type MockOptions = { size: Size; output?: Uint8Array; decodingError?: Error };

/** Replaces the mocked `manipulate` with one that records actions and counts unreleased native objects. */
export function mockManipulate(
  manipulate: unknown,
  { size, output = COMPLETE_JPEG, decodingError }: MockOptions,
) {
  if (!jest.isMockFunction(manipulate)) throw new Error('manipulate is not a mock function');
  const actions: object[] = [];
  const recording = { actions, saveOptions: {}, unreleasedCount: 0 };

  function createSharedObject<Members>(members: Members) {
    recording.unreleasedCount += 1;
    return { ...members, release: () => (recording.unreleasedCount -= 1) };
  }

  async function saveAsync(saveOptions: object) {
    recording.saveOptions = saveOptions;
    const file = new File(OUTPUT_DIRECTORY, 'output.jpg');
    file.create({ intermediates: true });
    file.write(output);
    return { uri: file.uri };
  }

  manipulate.mockImplementation(() =>
    createSharedObject({
      crop: (crop: object) => recording.actions.push({ crop }),
      resize: (resize: object) => recording.actions.push({ resize }),
      async renderAsync() {
        if (decodingError) throw decodingError;
        return createSharedObject({ ...size, saveAsync });
      },
    }),
  );
  return recording;
}
