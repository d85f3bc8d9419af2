import type { Page } from '@playwright/test';

import { expect, test } from '@/test/e2e/support/test';

test.use({ devSettings: { pendingCollection: 'demo', recognizer: 'fake' } });

async function downloadBackup(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  return (await download).path();
}

async function resetData(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Reset all data' }).click();
  await page.getByRole('textbox', { name: 'Type RESET' }).fill('RESET');
  await page.getByRole('button', { name: 'Reset', exact: true }).click();
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
}

async function restoreBackup(page: Page, backupPath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore' }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('button', { name: 'Replace' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('a backup brings every capture back after a reset', async ({ page }) => {
  await page.goto('/settings');
  const backupPath = await downloadBackup(page);
  await resetData(page);

  await restoreBackup(page, backupPath);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('40', { exact: true })).toBeVisible();
  await expect(page.getByText('28 entries')).toBeVisible();
  const card = page.getByRole('button', { name: /teddy bear.*3 captures/ });
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
