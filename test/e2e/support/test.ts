import { test as baseTest, expect } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '@/dev/settings';

type Fixtures = { devSettings: Partial<DevSettings>; pageChecks: void };

/** Opens the preview with `devSettings`, and fails on an uncaught error or a request to another origin. */
export const test = baseTest.extend<Fixtures>({
  devSettings: [{}, { option: true }],

  baseURL: process.env.PREVIEW_URL,

  storageState: ({ baseURL, devSettings }, provide) =>
    provide({
      cookies: [],
      origins: [
        {
          origin: String(baseURL),
          localStorage: [{ name: DEV_SETTINGS_KEY, value: JSON.stringify(devSettings) }],
        },
      ],
    }),

  pageChecks: [
    async ({ baseURL, context }, provide) => {
      const uncaughtErrors: Error[] = [];
      const externalUrls: string[] = [];
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );

      await provide();

      expect(uncaughtErrors).toEqual([]);
      expect(externalUrls).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
