import { getStats } from '@/lib/stats/statsQueries';
import { seedCaptures } from '@/test/support/captures';
import { BANANA_LABEL_ID, PANDA_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
});

it('counts captures and entries in total and per rarity', async () => {
  await seedCaptures(services, [{}, {}, { labelId: BANANA_LABEL_ID }, { labelId: PANDA_LABEL_ID }]);

  expect(getStats(services.database)).toMatchObject({
    captureCount: 4,
    entryCount: 3,
    byRarity: {
      1: { captureCount: 3, entryCount: 2 },
      2: { captureCount: 0, entryCount: 0 },
      5: { captureCount: 1, entryCount: 1 },
    },
  });
});

it('counts every spelling of Seoul once and no city as none', async () => {
  const cities = ['Seoul', '서울특별시', '서울', '수원시', null, ''];
  await seedCaptures(
    services,
    cities.map((city) => ({ city })),
  );

  expect(getStats(services.database).cityCount).toBe(2);
});
