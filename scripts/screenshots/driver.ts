import path from 'node:path';

import type { Browser, Page, ViewportSize } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/settings';
import type { Language } from '@/lib/i18n/language';
import { advanceAnimations, freezeAnimations } from '@/scripts/screenshots/cssAnimations';
import { reportFailure } from '@/scripts/support/commandLine';

export type Variant = {
  name: string;
  language: Language;
  viewport: ViewportSize;
  textScale: number;
  pixelRatio: number;
};

export type DriverOptions = { page: Page; variant: Variant; directory: string; screenshotPaths: string[] };

type Role = Parameters<Page['getByRole']>[0];

export const START_DATE = '2027-01-10';

const ACTION_TIMEOUT_MS = 60_000;
/** Long enough for a sheet to open and for images to fade in. */
const SETTLE_DELAY_MS = 700;
const FRAME_INTERVAL_MS = 150;

export async function openPhonePage(browser: Browser, baseURL: string, variant: Variant): Promise<Page> {
  const { viewport, pixelRatio } = variant;
  const context = await browser.newContext({
    baseURL,
    viewport,
    deviceScaleFactor: pixelRatio,
    timezoneId: 'Asia/Seoul',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.on('weberror', (webError) => reportFailure(`${variant.name}: ${webError.error().stack}`));
  await context.clock.install({ time: `${START_DATE}T15:00:00+09:00` });
  return context.newPage();
}

/** Operates the preview by role and label, and saves its screenshots under the scene's name. */
export class Driver {
  readonly page: Page;

  constructor(
    private readonly sceneName: string,
    private readonly options: DriverOptions,
  ) {
    this.page = options.page;
  }

  async launch(route: string, settings: Partial<DevSettings>): Promise<void> {
    const initScript = await this.page.addInitScript((item) => localStorage.setItem(item.key, item.json), {
      key: DEV_SETTINGS_KEY,
      json: JSON.stringify(settings),
    });
    await this.page.goto(route);
    await initScript.dispose();
    await this.page.getByRole('button').first().waitFor();
  }

  /** Only for the settings that take effect without a relaunch. */
  async changeSettings(changes: Partial<DevSettings>): Promise<void> {
    await this.page.evaluate(
      (item) => {
        const settings: unknown = JSON.parse(localStorage.getItem(item.key) ?? '{}');
        localStorage.setItem(item.key, JSON.stringify(Object.assign({}, settings, item.changes)));
        window.dispatchEvent(new Event('storage'));
      },
      { key: DEV_SETTINGS_KEY, changes },
    );
  }

  /** Presses the first control in the topmost dialog, or else on the screen, whose label contains `name`. */
  async press(name: string, role: Role = 'button'): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    const container = (await dialog.count()) > 0 ? dialog.last() : this.page;
    await container.getByRole(role, { name }).first().click();
  }

  async pickFile(buttonName: string, content: string): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(buttonName)]);
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
  }

  async scrollToEnd(): Promise<void> {
    const { width, height } = this.options.variant.viewport;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, 100_000);
  }

  async waitForText(text: string, timeoutMs = ACTION_TIMEOUT_MS): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: timeoutMs });
  }

  /** Waits for `expectedText` and for the screen to settle. */
  async saveScreenshot(stateName?: string, expectedText?: string): Promise<void> {
    if (expectedText) await this.waitForText(expectedText);
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    await this.page.evaluate(freezeAnimations);
    await this.saveFrame(stateName);
  }

  /** Stops the page's time, presses the button, and steps timers and CSS animations together. */
  async recordFrames(buttonName: string, durationMs: number): Promise<void> {
    await this.page.getByRole('button', { name: buttonName }).waitFor();
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
    await this.press(buttonName);

    for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      await this.page.evaluate(advanceAnimations, 0);
      await this.saveFrame(`${String(elapsedMs).padStart(4, '0')}ms`);
      await this.page.evaluate(advanceAnimations, FRAME_INTERVAL_MS);
      await this.page.clock.runFor(FRAME_INTERVAL_MS);
    }
    await this.page.clock.resume();
  }

  private async saveFrame(stateName: string | undefined): Promise<void> {
    const fileName = stateName ? `${this.sceneName}-${stateName}.png` : `${this.sceneName}.png`;
    const screenshotPath = path.join(this.options.directory, fileName);
    await this.page.screenshot({ path: screenshotPath });
    this.options.screenshotPaths.push(screenshotPath);
  }
}
