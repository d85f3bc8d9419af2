import { statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import {
  type Check,
  type Platform,
  PLATFORMS,
  PROJECT_DIRECTORY,
  readJson,
  runTool,
} from '@/scripts/checkRelease/project';

const EXPECTED_MODELS = ['assets/models/classifier.tflite', 'assets/models/segmenter.tflite'];
const EXPECTED_FONTS = [
  'Ionicons.ttf',
  'Jua-Regular.ttf',
  'Pretendard-ExtraBold.otf',
  'Pretendard-Regular.otf',
  'Pretendard-SemiBold.otf',
];
const MODEL_PATTERN = /\.tflite$/;
const FONT_PATTERN = /\.[ot]tf$/;
const DEVELOPMENT_PATH_PATTERN = /^(dev|scripts|test|node_modules\/(@litertjs|canvaskit-wasm|sql\.js))\//;

const platformMetadataSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformMetadataSchema) });
const assetMapSchema = z.record(
  z.string(),
  z.object({ files: z.array(z.string()), fileHashes: z.array(z.string()) }),
);
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Module and asset paths are relative to the project. */
export type Bundle = { byteLength: number; modulePaths: string[]; assetPaths: string[] };

export function exportBundles(outputDirectory: string): void {
  // hermes-compiler has no Linux binary for Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runTool([
    'expo',
    'export',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
    ...bytecodeOptions,
  ]);
}

export function readBundle(exportDirectory: string, platform: Platform): Bundle {
  const { bundle, assets } = metadataSchema.parse(readJson(exportDirectory, 'metadata.json')).fileMetadata[
    platform
  ];
  const { sources } = sourceMapSchema.parse(readJson(exportDirectory, `${bundle}.map`));
  const assetMap = assetMapSchema.parse(readJson(exportDirectory, 'assetmap.json'));
  const platformHashes = assets.map((asset) => path.basename(asset.path));
  const assetFiles = Object.values(assetMap).flatMap(({ files, fileHashes }) =>
    files.filter((_file, index) => platformHashes.includes(fileHashes[index] ?? '')),
  );

  return {
    byteLength: statSync(path.join(exportDirectory, bundle)).size,
    modulePaths: sources.map((source) => source.replace(/^\//, '')),
    assetPaths: [...new Set(assetFiles)].map((file) => path.relative(PROJECT_DIRECTORY, file)).sort(),
  };
}

export function createBundleChecks({ modulePaths, assetPaths }: Bundle): Check[] {
  return [
    {
      title: 'the bundle has the production entry and the routes',
      actual: ['index.tsx', 'app/_layout.tsx'].filter((modulePath) => !modulePaths.includes(modulePath)),
      expected: [],
    },
    {
      title: 'both models ship',
      actual: assetPaths.filter((assetPath) => MODEL_PATTERN.test(assetPath)),
      expected: EXPECTED_MODELS,
    },
    {
      title: 'nothing from dev/, scripts/ or test/ ships',
      actual: [...modulePaths, ...assetPaths].filter((filePath) => DEVELOPMENT_PATH_PATTERN.test(filePath)),
      expected: [],
    },
    {
      title: 'only the fonts and the icon set in use ship',
      actual: assetPaths
        .filter((assetPath) => FONT_PATTERN.test(assetPath))
        .map((assetPath) => path.basename(assetPath))
        .sort(),
      expected: EXPECTED_FONTS,
    },
  ];
}

function formatMegabytes(byteLength: number): string {
  return `${(byteLength / 1e6).toFixed(1)} MB`;
}

export function formatBundleSizes({ byteLength, assetPaths }: Bundle): string {
  const sumSizes = (filePaths: string[]) =>
    filePaths.reduce((sum, filePath) => sum + statSync(path.join(PROJECT_DIRECTORY, filePath)).size, 0);
  const assetByteLength = sumSizes(assetPaths);
  const models = sumSizes(assetPaths.filter((assetPath) => MODEL_PATTERN.test(assetPath)));
  const fonts = sumSizes(assetPaths.filter((assetPath) => FONT_PATTERN.test(assetPath)));
  const images = assetByteLength - models - fonts;

  return Object.entries({ code: byteLength, models, fonts, images, total: byteLength + assetByteLength })
    .map(([name, size]) => `${name} ${formatMegabytes(size)}`)
    .join(', ');
}
