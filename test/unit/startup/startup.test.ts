import { SMALL_JPEG } from '@/dev/fakes/images';
import { getFileNames } from '@/lib/captures/captureImages';
import { CAPTURE_PAGE_SIZE } from '@/lib/captures/captureQueries';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { updateSettings } from '@/lib/settings/settings';
import { recoverAfterStartup } from '@/lib/startup/recoverAfterStartup';
import { startApp } from '@/lib/startup/startApp';
import { saveOrThrow } from '@/test/support/captureInput';
import { repeatSeed, seedCapture, seedCaptures } from '@/test/support/captures';
import { readStorageSnapshot } from '@/test/support/expectConsistentStorage';
import { createTestAppServices, createTestServices, reopenServices } from '@/test/support/services';

describe('startApp', () => {
  it('opens the stored captures without reading an image or loading a model', async () => {
    const services = await createTestAppServices();
    const capture = await seedCapture(services);
    const spies = [
      jest.spyOn(services.imageStore, 'read'),
      jest.spyOn(services.imageStore, 'listFileNames'),
      jest.spyOn(services.recognizer, 'loadModels'),
    ];

    const result = await startApp(services);

    expect(result.status === 'ready' && getLatestCapture(result.services.database)).toEqual(capture);
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  it('starts on a full disk', async () => {
    const services = await createTestAppServices();
    services.disk.fault = 'diskFull';

    expect(await startApp(services)).toMatchObject({ status: 'ready' });
  });

  it('passes a stored opt-out to the analytics adapter', async () => {
    const services = await createTestAppServices();
    updateSettings(services, { analyticsEnabled: false });
    services.analytics.isEnabled = true;

    await startApp(services);

    expect(services.analytics.isEnabled).toBe(false);
  });

  it('reports a database that cannot be opened and deletes no file', async () => {
    const services = await createTestServices();
    await services.imageStore.write('a.jpg', SMALL_JPEG);
    services.openSqlDatabase = () => {
      throw new Error('file is not a database');
    };

    expect(await startApp(services)).toEqual({ status: 'databaseError' });
    expect(await services.imageStore.listFileNames()).toEqual(['a.jpg']);
  });

  it('reports a failed migration and rolls back its statements', async () => {
    const services = await createTestServices();
    services.sqlConnection.run('create table translations (id integer)');

    expect(await startApp(services)).toEqual({ status: 'databaseError' });
    expect(services.openSqlDatabase().values('select name from sqlite_schema')).toEqual([['translations']]);
  });

  it('refuses a database of a newer version and leaves it unchanged', async () => {
    const services = await createTestAppServices();
    await seedCapture(services);
    services.sqlConnection.run('pragma user_version = 99');
    const initialSnapshot = readStorageSnapshot(services);

    expect(await startApp(services)).toEqual({ status: 'databaseError' });
    expect(readStorageSnapshot(services)).toEqual(initialSnapshot);
  });
});

describe('recoverAfterStartup', () => {
  it('deletes orphaned and temporary files and keeps those of every capture', async () => {
    const services = await createTestAppServices();
    const captures = await seedCaptures(services, repeatSeed(CAPTURE_PAGE_SIZE + 1));
    await services.imageStore.write('orphan.jpg', SMALL_JPEG);
    await services.temporaryStore.write('photo.jpg', SMALL_JPEG);

    await recoverAfterStartup(services);

    expect(await services.imageStore.listFileNames()).toEqual(captures.flatMap(getFileNames));
    expect(await services.temporaryStore.listFileNames()).toEqual([]);
  });

  it('deletes no image when the captures cannot be read', async () => {
    const services = await createTestAppServices();
    await seedCapture(services);
    services.sqlConnection.run('drop table captures');

    await recoverAfterStartup(services);

    expect(services.imageStore.files.size).toBe(3);
  });

  it('keeps a capture whose image is missing', async () => {
    const services = await createTestAppServices();
    const capture = await seedCapture(services);
    services.imageStore.files.clear();

    await recoverAfterStartup(services);

    expect(getLatestCapture(services.database)).toEqual(capture);
  });

  it('resolves every image in the new directory after the directory moves', async () => {
    const services = await createTestAppServices();
    await saveOrThrow(services);
    services.imageStore.directoryUri = 'file:///moved';
    const { database, imageStore } = await reopenServices(services);

    await recoverAfterStartup({ ...services, database });

    const capture = getLatestCapture(database);
    const expectedUris = (await imageStore.listFileNames()).map((fileName) => `file:///moved/${fileName}`);
    expect(expectedUris).toHaveLength(3);
    expect(capture && getFileNames(capture).map(imageStore.getUri)).toEqual(expectedUris);
  });
});
