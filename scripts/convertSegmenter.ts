import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { type ConversionOptions, convertModel } from '@/scripts/convertSegmenter/convertModel';
import { runCommand } from '@/scripts/support/commandLine';

const USAGE = 'Usage: npm run models:convert -- [--baseline] U2NETP_ONNX_PATH OUTPUT_PATH';

/** The tensor names below are only valid for this file. assets/models/README.md says where to find it. */
const SOURCE_SHA256 = '309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8';

/**
 * The logits of graph output 2 before they are upsampled, at half the input's edge. Stopping there drops the last
 * decoder stage, which takes half of the network's time.
 */
const APP_SEGMENTER: ConversionOptions = { inputName: 'input.1', inputEdge: 224, outputName: '1857' };

/** The probabilities of graph output 0, as rembg runs the network. */
const BASELINE_SEGMENTER: ConversionOptions = { inputName: 'input.1', inputEdge: 320, outputName: '1959' };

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
