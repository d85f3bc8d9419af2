import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const SWIFT_EXCLUSION = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentResourceValues = URLResourceValues()
    documentResourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(documentResourceValues)`;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDED_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

// iOS has no Info.plist key for this, so the app sets the directory's attribute at every launch.
const withICloudExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

// From Android 12, allowBackup="false" no longer prevents device-to-device transfer.
const withDataExtractionAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

const withDataExtractionResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/** Keeps the database and the images out of the system's backups and device transfers. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withICloudExclusion, withDataExtractionAttribute, withDataExtractionResource]);

export default withBackupExclusion;
