import { expect, test } from '@/test/e2e/support/test';

test.describe('on first launch', () => {
  test.use({ devSettings: { randomValue: 0 } });

  test('a photo caught with the real models is still in the book after a reload', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Allow camera and start' }).click();
    await page.getByRole('button', { name: 'Allow location' }).click();
    await page.getByRole('button', { name: 'Explore' }).click();
    await page.getByRole('button', { name: 'Take photo' }).click();
    await page.getByRole('button', { name: 'Throw' }).click();
    await page.getByRole('button', { name: 'View in collection' }).click();

    await page.goto('/history');

    const row = page.getByRole('button', { name: /espresso.*Seoul/ });
    await expect(row).toBeVisible();
    await expect(row.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });
});

test.describe('with a dark, blurred photo', () => {
  test.use({
    devSettings: { pendingCollection: 'empty', cameraPermission: 'granted', cameraSource: 'dark' },
  });

  test('the real models refuse it', async ({ page }) => {
    await page.goto('/camera');

    await page.getByRole('button', { name: 'Take photo' }).click();

    await expect(page.getByText("Couldn't recognise this — try better light or move closer")).toBeVisible();
  });
});
