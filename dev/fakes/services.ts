import { createFakeAdService } from '@/dev/fakes/ads';
import { createFakeAnalytics } from '@/dev/fakes/analytics';
import { createFakeCamera } from '@/dev/fakes/camera';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeSystem,
  createMemoryFlagStore,
} from '@/dev/fakes/device';
import { createFakeDisk } from '@/dev/fakes/disk';
import { createMemoryFileStore } from '@/dev/fakes/fileStore';
import { createFakeFilePicker, createFakeShareService } from '@/dev/fakes/fileTransfer';
import { createFakeImageResizer, createFakeViewRasterizer } from '@/dev/fakes/images';
import { createFakeLocation } from '@/dev/fakes/location';
import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakeRecognizer } from '@/dev/fakes/recognizer';

let uuidCount = 0;

/** Ascending and unique within the process, so that two sets of fakes never share an id. */
export function generateSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

/** Every service except the database, plus the `disk`, `network` and `random` state that they share. */
export function createFakeServices() {
  const disk = createFakeDisk();
  const network = createFakeNetwork();
  const random = { value: 0 };
  const temporaryStore = createMemoryFileStore(disk);
  temporaryStore.directoryUri = 'file:///cache';

  return {
    disk,
    network,
    random,
    imageStore: createMemoryFileStore(disk),
    temporaryStore,
    flagStore: createMemoryFlagStore(),
    recognizer: createFakeRecognizer(network),
    imageResizer: createFakeImageResizer(),
    viewRasterizer: createFakeViewRasterizer(),
    camera: createFakeCamera(),
    location: createFakeLocation(network),
    filePicker: createFakeFilePicker(),
    sharing: createFakeShareService(temporaryStore),
    ads: createFakeAdService(network),
    analytics: createFakeAnalytics(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(network),
    clock: createFakeClock(),
    getRandomValue: () => random.value,
    generateUuid: generateSequentialUuid,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
