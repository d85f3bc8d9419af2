import { getFileNames } from '@/lib/captures/captureImages';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { getEntry } from '@/lib/collection/entryQueries';
import { repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { expectConsistentStorage } from '@/test/support/expectConsistentStorage';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

it('removes the row and the files of that capture only', async () => {
  const keptCaptures = await seedCaptures(services, repeatSeed(2));
  const { id } = await seedCapture(services);

  await deleteCapture(services, id);

  expect(getEntry(services.database, MUG_LABEL_ID)?.captureCount).toBe(2);
  expect(await services.imageStore.listFileNames()).toEqual(keptCaptures.flatMap(getFileNames));
});

it('removes the entry with its last capture', async () => {
  const { id } = await seedCapture(services);

  await deleteCapture(services, id);

  expect(getEntry(services.database, MUG_LABEL_ID)).toBeNull();
});

it('deletes once when called five times at once', async () => {
  await seedCapture(services);
  const { id } = await seedCapture(services);

  const results = await Promise.all(Array.from({ length: 5 }, () => deleteCapture(services, id)));

  expect(results).toEqual(Array(5).fill({ status: 'deleted' }));
  expect(getEntry(services.database, MUG_LABEL_ID)?.captureCount).toBe(1);
  expect(services.analytics.events).toEqual([{ name: 'capture_deleted' }]);
});

it('deletes a capture whose files are missing', async () => {
  const { id } = await seedCapture(services);
  services.imageStore.files.clear();

  expect(await deleteCapture(services, id)).toEqual({ status: 'deleted' });
  await expectConsistentStorage(services);
});
