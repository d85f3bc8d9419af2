import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { convertModel } from '@/scripts/convertSegmenter/convertModel';
import { APP_SEGMENTER, BASELINE_SEGMENTER, SOURCE_SHA256 } from '@/scripts/convertSegmenter/variants';
import { runCommand } from '@/scripts/support/commandLine';

const USAGE = 'Usage: npm run models:convert -- [--baseline] U2NETP_ONNX_PATH OUTPUT_PATH';

function calculateSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { baseline: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [sourcePath, outputPath] = positionals;
  if (!sourcePath || !outputPath) throw new Error(USAGE);

  const source = await readFile(sourcePath);
  const sourceSha256 = calculateSha256(source);
  if (sourceSha256 !== SOURCE_SHA256) {
    throw new Error(`SHA-256 of ${sourcePath} is ${sourceSha256}, expected ${SOURCE_SHA256}`);
  }

  const model = convertModel(source, values.baseline ? BASELINE_SEGMENTER : APP_SEGMENTER);
  await writeFile(outputPath, model);
  console.log(`${calculateSha256(model)}  ${outputPath}`);
});
