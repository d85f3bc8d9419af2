import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

/** Dependencies of Expo and React Native that run only on the build machine or in a development build. */
const BUILD_TOOL_PATTERNS = [
  /^@expo\/(cli|config.*|devtools|env|fingerprint|image-utils|json-file|local-build-cache-provider)$/,
  /^@expo\/(log-box|metro|metro-config|plist|prebuild-config|schema-utils|spawn-async)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime$)|@testing-library\/|@types\/|babel-|expo-dev-|metro-(?!runtime$))/,
  /^(commander|expo-modules-autolinking|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().default('UNKNOWN'),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type ProductionPackage = { name: string; license: string; directory: string };

function readManifest(directory: string) {
  return manifestSchema.parse(JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')));
}

/** Follows Node's lookup. require.resolve fails for a package that does not export its package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === path.dirname(fromDirectory)) throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** The project's dependencies and theirs, without the build tools, once per name and sorted by name. */
export function listProductionPackages(projectDirectory: string): ProductionPackage[] {
  const packages = new Map<string, ProductionPackage>();
  // A Set iterates over the items that are added during the loop, which makes this a breadth-first search.
  const directories = new Set([projectDirectory]);

  for (const directory of directories) {
    const { name, license, dependencies } = readManifest(directory);
    if (directory !== projectDirectory && !packages.has(name))
      packages.set(name, { name, license, directory });

    for (const dependencyName of Object.keys(dependencies)) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(dependencyName))) continue;
      directories.add(findPackageDirectory(dependencyName, directory));
    }
  }
  return [...packages.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
