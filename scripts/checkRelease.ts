import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import easConfig from '@/eas.json';
import { createAndroidChecks } from '@/scripts/checkRelease/android';
import { createAutolinkingChecks, listLinkedDirectories } from '@/scripts/checkRelease/autolinking';
import {
  createBundleChecks,
  exportBundles,
  formatBundleSizes,
  readBundle,
} from '@/scripts/checkRelease/bundles';
import { createIosChecks } from '@/scripts/checkRelease/ios';
import { type Check, generateNativeProjects, PLATFORMS } from '@/scripts/checkRelease/project';
import { runCommand } from '@/scripts/support/commandLine';

const NATIVE_CHECK_FACTORIES = { android: createAndroidChecks, ios: createIosChecks };

const BUILD_NUMBER_CHECK: Check = {
  title: 'each production build increments the build number',
  actual: [easConfig.cli.appVersionSource, easConfig.build.production.autoIncrement],
  expected: ['remote', true],
};

function reportCheck({ title, actual, expected }: Check): void {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`  pass  ${title}`);
    return;
  }
  console.log(`  FAIL  ${title}: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
  process.exitCode = 1;
}

async function checkRelease(temporaryDirectory: string): Promise<void> {
  const exportDirectory = path.join(temporaryDirectory, 'export');
  const nativeDirectory = path.join(temporaryDirectory, 'native');
  console.log('Exporting the bundles and generating the native projects...');
  exportBundles(exportDirectory);
  generateNativeProjects(nativeDirectory);

  for (const platform of PLATFORMS) {
    const bundle = readBundle(exportDirectory, platform);
    const linkedDirectories = listLinkedDirectories(platform);
    console.log(`\n${platform}: ${formatBundleSizes(bundle)}`);
    [
      ...createBundleChecks(bundle),
      ...createAutolinkingChecks(platform, linkedDirectories),
      ...(await NATIVE_CHECK_FACTORIES[platform](path.join(nativeDirectory, platform), linkedDirectories)),
      BUILD_NUMBER_CHECK,
    ].forEach(reportCheck);
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'ssokdex-release-'));
runCommand(() =>
  checkRelease(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true })),
);
