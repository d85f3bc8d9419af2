import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { dependencies } from '@/package.json';
import { type Check, type Platform, PROJECT_DIRECTORY, runTool } from '@/scripts/checkRelease/project';

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** The directories of React Native and of every package that autolinks, transitive dependencies included. */
export function listLinkedDirectories(platform: Platform): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']));
  const expoModules = expoModulesSchema.parse(runAutolinking('search'));
  const reactNativeConfig = reactNativeConfigSchema.parse(runAutolinking('react-native-config'));
  return [
    reactNativeConfig.reactNativePath,
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(reactNativeConfig.dependencies).map(({ root }) => root),
  ];
}

function hasNativeCode(packageDirectory: string, platform: Platform): boolean {
  const nativeEntryPattern = platform === 'android' ? /^android$/ : /^(ios|apple|.+\.podspec)$/;
  return readdirSync(packageDirectory).some((name) => nativeEntryPattern.test(name));
}

export function createAutolinkingChecks(platform: Platform, linkedDirectories: string[]): Check[] {
  return [
    {
      title: 'every native dependency autolinks',
      actual: Object.keys(dependencies)
        .map(getPackageDirectory)
        .filter((directory) => hasNativeCode(directory, platform) && !linkedDirectories.includes(directory)),
      expected: [],
    },
    {
      title: "Skia's install script has copied its prebuilt libraries",
      actual: existsSync(path.join(getPackageDirectory('@shopify/react-native-skia'), 'libs', platform)),
      expected: true,
    },
  ];
}
