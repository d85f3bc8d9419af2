import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { writeContactSheets } from '@/scripts/screenshots/contactSheets';
import { openPhonePage, type Variant } from '@/scripts/screenshots/driver';
import { parseOptions } from '@/scripts/screenshots/options';
import { runScene, type Scene } from '@/scripts/screenshots/scene';
import { findChromium } from '@/scripts/support/chromium';
import { getErrorMessage, reportFailure, runCommand } from '@/scripts/support/commandLine';
import { startPreviewServer } from '@/scripts/support/previewServer';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../output/screenshots');

async function renderVariant(
  browser: Browser,
  url: string,
  variant: Variant,
  scenes: Scene[],
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name);
  await rm(directory, { recursive: true, force: true });
  const page = await openPhonePage(browser, url, variant);
  const screenshotPaths: string[] = [];

  for (const scene of scenes) {
    const scenePaths: string[] = [];
    await runScene(scene, { page, variant, directory, screenshotPaths: scenePaths }).catch((error: unknown) =>
      reportFailure(`${variant.name} ${scene.name}: ${getErrorMessage(error)}`),
    );
    if (scene.isSequence)
      await writeContactSheets(browser, scenePaths, path.join(directory, 'sheets', scene.name), 'frames');
    else screenshotPaths.push(...scenePaths);
  }

  await page.context().close();
  await writeContactSheets(browser, screenshotPaths, path.join(directory, 'sheets/screens'), 'screens');
  console.log(`${directory}: ${screenshotPaths.length} screenshots`);
}

runCommand(async () => {
  const { variants, scenes } = parseOptions();
  const server = await startPreviewServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const semaphore = new Semaphore(availableParallelism());

  try {
    await Promise.all(
      variants.map((variant, index) => {
        // A sequence takes dozens of frames and looks alike at every size, so only the first variant has them.
        const variantScenes = scenes.filter((scene) => index === 0 || !scene.isSequence);
        return semaphore.runExclusive(() => renderVariant(browser, server.url, variant, variantScenes));
      }),
    );
  } finally {
    await browser.close();
    server.close();
  }
});
