import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';

const LAYOUTS = {
  screens: { columnCount: 6, imagesPerSheet: 12 },
  frames: { columnCount: 11, imagesPerSheet: 55 },
};

async function renderFigure(imagePath: string): Promise<string> {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure><img src="${source}"><figcaption>${path.parse(imagePath).name}</figcaption></figure>`;
}

/** Writes `${pathPrefix}-1.png`, `${pathPrefix}-2.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
  layout: keyof typeof LAYOUTS,
): Promise<void> {
  const { columnCount, imagesPerSheet } = LAYOUTS[layout];
  const page = await browser.newPage({ viewport: { width: 2000, height: 100 } });
  const style = `<style>
    body { display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 8px; background: #CFC8C7; }
    figure { margin: 0; min-width: 0; font: 12px sans-serif; text-align: center; }
    img { width: 100%; border-radius: 12px; }
  </style>`;

  for (let offset = 0; offset < imagePaths.length; offset += imagesPerSheet) {
    const figures = await Promise.all(imagePaths.slice(offset, offset + imagesPerSheet).map(renderFigure));
    await page.setContent(style + figures.join(''));
    await page.screenshot({ path: `${pathPrefix}-${offset / imagesPerSheet + 1}.png`, fullPage: true });
  }
  await page.close();
}
