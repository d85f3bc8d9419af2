import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else the first match on PATH. With neither, Playwright uses a browser that it installed. */
export function findChromium(): string | undefined {
  const env: NodeJS.Dict<string> = process.env;
  const directories = env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
}
