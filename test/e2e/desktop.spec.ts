import { expect, test } from '@/test/e2e/support/test';

test.use({ viewport: { width: 1280, height: 900 }, devSettings: { pendingCollection: 'empty' } });

test('a desktop window shows the app in a phone frame that the dev panel controls', async ({ page }) => {
  await page.goto('/camera');
  const app = page.frameLocator('iframe');
  await expect(app.getByText('The camera is off')).toBeVisible();

  await page
    .getByRole('group', { name: 'Camera', exact: true })
    .getByRole('button', { name: 'granted' })
    .click();

  await expect(app.getByRole('button', { name: 'Take photo' })).toBeVisible();
});
