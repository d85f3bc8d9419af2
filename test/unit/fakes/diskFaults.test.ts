import { runInTransaction } from '@/lib/database/database';
import { getSettings, writeSettings } from '@/lib/settings/settings';
import { createTestAppServices, reopenServices } from '@/test/support/services';

const BYTES = Uint8Array.of(1, 2, 3, 4);

describe('the fake disk', () => {
  it('leaves half of a file whose write meets a full disk', async () => {
    const { disk, imageStore } = await createTestAppServices();
    disk.injectFault('diskFull', 0);

    await expect(imageStore.write('a.jpg', BYTES)).rejects.toThrow('ENOSPC');

    expect(await imageStore.read('a.jpg')).toEqual(Uint8Array.of(1, 2));
  });

  it('deletes a file while it is full', async () => {
    const { disk, imageStore } = await createTestAppServices();
    await imageStore.write('a.jpg', BYTES);
    disk.fault = 'diskFull';

    await imageStore.delete('a.jpg');

    expect(await imageStore.listFileNames()).toEqual([]);
  });

  it('refuses the clean-up after a crash', async () => {
    const { disk, imageStore } = await createTestAppServices();
    disk.injectFault('crash', 1);
    await imageStore.write('a.jpg', BYTES);
    await expect(imageStore.write('b.jpg', BYTES)).rejects.toThrow();

    await expect(imageStore.delete('a.jpg')).rejects.toThrow();

    expect(await imageStore.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('fails only one operation on an I/O error', async () => {
    const { disk, imageStore } = await createTestAppServices();
    disk.injectFault('ioError', 0);
    await expect(imageStore.write('a.jpg', BYTES)).rejects.toThrow('EIO');

    await imageStore.write('a.jpg', BYTES);

    expect(await imageStore.read('a.jpg')).toEqual(BYTES);
  });

  it('loses a transaction that crashes at its commit', async () => {
    const services = await createTestAppServices();
    const { database, disk } = services;
    disk.injectFault('crash', 1);

    expect(() =>
      runInTransaction(database, () => writeSettings(database, { locationEnabled: true })),
    ).toThrow();

    const reopenedServices = await reopenServices(services);
    expect(getSettings(reopenedServices.database).locationEnabled).toBe(false);
  });
});
