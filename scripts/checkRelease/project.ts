import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export const EXPECTED_APPLICATION_ID = 'com.ssokdex.app';
export const EXPECTED_APP_NAMES = { en: 'Ssokdex', ko: '쏙도감' };

export type Platform = (typeof PLATFORMS)[number];

/** Passes when `actual` deeply equals `expected`. */
export type Check = { title: string; actual: unknown; expected: unknown };

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function readJson(...pathSegments: string[]): unknown {
  return JSON.parse(readText(...pathSegments));
}

/** Runs an installed package's executable without network access, and returns its standard output. */
export function runTool(command: string[], workingDirectory = PROJECT_DIRECTORY): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates android/ and ios/ in `outputDirectory`, from a copy, because prebuild writes into its project. */
export function generateNativeProjects(outputDirectory: string): void {
  mkdirSync(outputDirectory);
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/icons', 'assets/locales']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--no-install'], outputDirectory);
}
