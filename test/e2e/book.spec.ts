import { expect, test } from '@/test/e2e/support/test';

const TEDDY_BEAR_URL = '/entry/850';

test.use({ devSettings: { pendingCollection: 'demo', recognizer: 'fake' } });

test('a search by initial consonants leaves only the matching card', async ({ page }) => {
  await page.goto('/collection');

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('ㅁㄱㅈ');

  await expect(page.getByText('1 entry')).toBeVisible();
  await expect(page.getByRole('button', { name: /coffee mug/ })).toBeVisible();
});

test('a sheet filters the book by rarity and closes', async ({ page }) => {
  await page.goto('/collection');

  await page.getByRole('button', { name: 'Filter by rarity' }).click();
  await page.getByRole('radio', { name: 'Legendary' }).click();

  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Legendary, 1 capture/ })).toHaveCount(2);
});

test('a renamed entry shows its new name in the book', async ({ page }) => {
  await page.goto('/collection');
  await page.getByRole('button', { name: /teddy bear/ }).click();

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('곰돌이');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /곰돌이.*3 captures/ })).toBeVisible();
});

test('a history row opens its entry', async ({ page }) => {
  await page.goto('/history');

  await page
    .getByRole('button', { name: /teddy bear/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Captures (3)' })).toBeVisible();
});

test('deleting one of three captures leaves two', async ({ page }) => {
  await page.goto(TEDDY_BEAR_URL);

  await page.getByRole('button', { name: 'Delete capture from' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Captures (2)' })).toBeVisible();
});

test('sharing an entry downloads its card', async ({ page }) => {
  await page.goto(TEDDY_BEAR_URL);
  await page.getByRole('button', { name: 'Share this card' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});
