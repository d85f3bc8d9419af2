import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '@/package.json';
import {
  type Check,
  EXPECTED_APP_NAMES,
  EXPECTED_APPLICATION_ID,
  readText,
} from '@/scripts/checkRelease/project';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Only the location and camera permissions prompt. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

/** Merges permissions as Gradle does: the union of all manifests, less those that the app removes. */
async function listMergedPermissions(
  appManifestPath: string,
  linkedDirectories: string[],
): Promise<string[]> {
  const packageManifestPaths = linkedDirectories
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    [appManifestPath, ...packageManifestPaths].map(readAndroidManifestAsync),
  );
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);

  const permissions = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
  }
  return [...permissions].sort();
}

function listRulesExcludingFiles(resourceDirectory: string, resourceId = ''): string[] {
  if (!resourceId) return [];
  const rules = readText(resourceDirectory, `${resourceId.replace('@', '')}.xml`);
  return ['cloud-backup', 'device-transfer'].filter((section) =>
    new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's').test(rules),
  );
}

export async function createAndroidChecks(
  androidDirectory: string,
  linkedDirectories: string[],
): Promise<Check[]> {
  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const resourceDirectory = path.join(androidDirectory, 'app/src/main/res');
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath)).$;
  const buildScript = readText(androidDirectory, 'app/build.gradle');

  return [
    {
      title: 'the merged manifest has only the intended permissions',
      actual: await listMergedPermissions(manifestPath, linkedDirectories),
      expected: EXPECTED_PERMISSIONS,
    },
    { title: 'allowBackup is false', actual: application['android:allowBackup'], expected: 'false' },
    {
      title: 'cloud backup and device transfer exclude the document directory',
      actual: listRulesExcludingFiles(resourceDirectory, application['android:dataExtractionRules']),
      expected: ['cloud-backup', 'device-transfer'],
    },
    {
      title: `applicationId is ${EXPECTED_APPLICATION_ID}`,
      actual: /applicationId '(.+)'/.exec(buildScript)?.[1],
      expected: EXPECTED_APPLICATION_ID,
    },
    {
      title: `versionName is ${version}`,
      actual: /versionName "(.+)"/.exec(buildScript)?.[1],
      expected: version,
    },
    ...Object.entries(EXPECTED_APP_NAMES).map(([language, appName]) => ({
      title: `the ${language} app name is ${appName}`,
      actual: /name="app_name">"(.+)"</.exec(
        readText(resourceDirectory, `values-b+${language}/strings.xml`),
      )?.[1],
      expected: appName,
    })),
  ];
}
