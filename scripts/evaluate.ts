import { parseArgs } from 'node:util';

import { createRecognizer } from '@/lib/recognition/createRecognizer';
import { type ContactSheetTile, writeContactSheets } from '@/scripts/evaluate/contactSheets';
import { type Manifest, type ManifestPhoto, readManifest } from '@/scripts/evaluate/manifest';
import {
  type EvaluationContext,
  type PhotoScore,
  scoreAcceptance,
  scoreClassification,
  scoreSegmentation,
} from '@/scripts/evaluate/scoring';
import { getErrorMessage, runCommand } from '@/scripts/support/commandLine';
import { loadBundledModel } from '@/scripts/support/nodeLiteRt';
import { loadSkia } from '@/scripts/support/nodeSkia';

const USAGE = 'Usage: npm run --silent evaluate -- DIRECTORY [--output DIRECTORY]';
const FIGURE_DECIMAL_COUNT = 4;

type Evaluation = EvaluationContext & { outputDirectory: string | undefined };

/** Resolves to the mean score, or to null for an empty group. */
async function evaluateGroup<Entry extends ManifestPhoto>(
  evaluation: Evaluation,
  groupName: keyof Manifest,
  entries: Entry[],
  scoreEntry: (context: EvaluationContext, entry: Entry) => Promise<PhotoScore>,
): Promise<number | null> {
  if (entries.length === 0) return null;

  let scoreSum = 0;
  const tiles: ContactSheetTile[] = [];
  for (const entry of entries) {
    const { score, caption, image } = await scoreEntry(evaluation, entry).catch((error: unknown) => {
      throw new Error(`${entry.path}: ${getErrorMessage(error)}`);
    });
    scoreSum += score;
    tiles.push({ image, captionLines: [entry.path, caption] });
  }
  if (evaluation.outputDirectory) await writeContactSheets(evaluation.outputDirectory, groupName, tiles);
  return Number((scoreSum / entries.length).toFixed(FIGURE_DECIMAL_COUNT));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const [directory] = positionals;
  if (!directory) throw new Error(USAGE);

  const { objects, imagenet, unusable, segmentation } = await readManifest(directory);
  const Skia = await loadSkia();
  const evaluation = {
    Skia,
    segmenter: await loadBundledModel('segmenter'),
    recognizer: createRecognizer({ Skia, loadModel: loadBundledModel }),
    directory,
    outputDirectory: values.output,
  };

  const figures = {
    objectsAccuracy: await evaluateGroup(evaluation, 'objects', objects, scoreClassification),
    imagenetAccuracy: await evaluateGroup(evaluation, 'imagenet', imagenet, scoreClassification),
    falseAcceptRate: await evaluateGroup(evaluation, 'unusable', unusable, scoreAcceptance),
    segmentationIou: await evaluateGroup(evaluation, 'segmentation', segmentation, scoreSegmentation),
  };
  console.log(JSON.stringify(figures));
});
