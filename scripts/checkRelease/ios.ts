import { readdirSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

import { version } from '@/package.json';
import {
  type Check,
  EXPECTED_APP_NAMES,
  EXPECTED_APPLICATION_ID,
  readText,
} from '@/scripts/checkRelease/project';

const TARGET_NAME = 'Ssokdex';
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

/** The app never requests motion access; app.config.ts says why the key is present. */
const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const infoPlistSchema = z.record(z.string(), z.unknown());
const privacyManifestSchema = z.object({
  NSPrivacyTracking: z.boolean().optional(),
  NSPrivacyAccessedAPITypes: z
    .array(
      z.object({
        NSPrivacyAccessedAPIType: z.string(),
        NSPrivacyAccessedAPITypeReasons: z.array(z.string()),
      }),
    )
    .default([]),
});

function readPrivacyManifest(manifestPath: string) {
  return privacyManifestSchema.parse(plist.parse(readText(manifestPath)));
}

function listApiReasons(manifestPath: string): string[] {
  return readPrivacyManifest(manifestPath).NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

function listPackageApiReasons(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === PRIVACY_MANIFEST_NAME)
    .flatMap((filePath) => listApiReasons(path.join(packageDirectory, filePath)));
}

function createPrivacyChecks(targetDirectory: string, linkedDirectories: string[]): Check[] {
  const manifestPath = path.join(targetDirectory, PRIVACY_MANIFEST_NAME);
  const declaredReasons = listApiReasons(manifestPath);
  const requiredReasons = new Set(linkedDirectories.flatMap(listPackageApiReasons));
  return [
    {
      title: "the privacy manifest covers every package's required-reason APIs",
      actual: [...requiredReasons].filter((reason) => !declaredReasons.includes(reason)),
      expected: [],
    },
    {
      title: 'the privacy manifest declares no tracking',
      actual: readPrivacyManifest(manifestPath).NSPrivacyTracking,
      expected: false,
    },
  ];
}

function createLocalizationChecks(targetDirectory: string): Check[] {
  return Object.entries(EXPECTED_APP_NAMES).flatMap(([language, appName]) => {
    const strings = readText(targetDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
    const getString = (key: string) => new RegExp(`^${key} = "(.+)";$`, 'm').exec(strings)?.[1];
    const scriptPattern = language === 'ko' ? /[가-힣]/ : /^[^가-힣]+$/;
    return [
      {
        title: `the ${language} app name is ${appName}`,
        actual: getString('CFBundleDisplayName'),
        expected: appName,
      },
      {
        title: `every permission has a text in ${language}`,
        actual: EXPECTED_PERMISSION_KEYS.filter((key) => scriptPattern.test(getString(key) ?? '')),
        expected: EXPECTED_PERMISSION_KEYS,
      },
    ];
  });
}

export function createIosChecks(iosDirectory: string, linkedDirectories: string[]): Check[] {
  const targetDirectory = path.join(iosDirectory, TARGET_NAME);
  const infoPlist = infoPlistSchema.parse(plist.parse(readText(targetDirectory, 'Info.plist')));
  const xcodeProject = readText(iosDirectory, `${TARGET_NAME}.xcodeproj/project.pbxproj`);
  const getBuildSetting = (name: string) => new RegExp(`\\b${name} = "?(.+?)"?;`).exec(xcodeProject)?.[1];

  return [
    {
      title: 'Info.plist has only the intended permissions',
      // A build phase of expo-dev-launcher removes its own local network text from release builds.
      actual: Object.keys(infoPlist)
        .filter(
          (key) => key.endsWith('UsageDescription') && !String(infoPlist[key]).includes('Expo Dev Launcher'),
        )
        .sort(),
      expected: EXPECTED_PERMISSION_KEYS,
    },
    {
      title: 'iCloud backup excludes the document directory',
      actual: /\.documentDirectory.*isExcludedFromBackup = true/s.test(
        readText(targetDirectory, 'AppDelegate.swift'),
      ),
      expected: true,
    },
    {
      title: `the bundle identifier is ${EXPECTED_APPLICATION_ID}`,
      actual: getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
      expected: EXPECTED_APPLICATION_ID,
    },
    { title: `the version is ${version}`, actual: infoPlist.CFBundleShortVersionString, expected: version },
    { title: 'the target is iPhone only', actual: getBuildSetting('TARGETED_DEVICE_FAMILY'), expected: '1' },
    ...createLocalizationChecks(targetDirectory),
    ...createPrivacyChecks(targetDirectory, linkedDirectories),
  ];
}
