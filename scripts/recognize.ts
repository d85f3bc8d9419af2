import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { IMAGE_MAX_EDGE } from '@/constants/images';
import { getLabel } from '@/lib/labels/labels';
import { analyzePhoto, selectRecognition } from '@/lib/recognition/recognizePhoto';
import type { Services } from '@/lib/services/services';
import { getErrorMessage, reportFailure, runCommand } from '@/scripts/support/commandLine';
import { createNodeRecognizer } from '@/scripts/support/nodeRecognizer';
import { createNodeImageResizer } from '@/scripts/support/nodeSkia';
import { readPhoto } from '@/scripts/support/readPhoto';

const USAGE = 'Usage: npm run --silent recognize -- [--output DIRECTORY] PHOTO...';

type RecognitionServices = Pick<Services, 'recognizer' | 'imageResizer'>;

async function recognizeFile({ recognizer, imageResizer }: RecognitionServices, photoPath: string) {
  const photo = await readPhoto(photoPath);

  const startTime = performance.now();
  const analysis = await analyzePhoto(recognizer, photo);
  const [candidate] = analysis.candidates;
  const nameEn = candidate ? getLabel(candidate.labelId).nameEn : null;
  const nameKo = nameEn === null ? null : await recognizer.translate(nameEn);
  const image =
    analysis.cutOut?.cutOutImage ??
    (await imageResizer.createJpeg(photo, { maxEdge: IMAGE_MAX_EDGE, cropToCenterSquare: true }));
  const durationMs = Math.round(performance.now() - startTime);

  const result = {
    path: photoPath,
    labelId: candidate?.labelId ?? null,
    nameEn,
    nameKo,
    confidence: candidate?.confidence ?? 0,
    isAccepted: selectRecognition(analysis) !== null,
    hasCutOut: analysis.cutOut !== null,
    durationMs,
  };
  return { result, image };
}

/** The photo's name without its extension, numbered when an earlier photo has the same name. */
function getOutputName(photoPaths: string[], photoIndex: number): string {
  const names = photoPaths.map((photoPath) => path.parse(photoPath).name);
  const name = names[photoIndex] ?? '';
  return names.indexOf(name) === photoIndex ? `${name}.cutout` : `${name}.cutout-${photoIndex + 1}`;
}

runCommand(async () => {
  const { values, positionals: photoPaths } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (photoPaths.length === 0) throw new Error(USAGE);
  if (values.output) await mkdir(values.output, { recursive: true });

  const services = { recognizer: await createNodeRecognizer(), imageResizer: await createNodeImageResizer() };
  await services.recognizer.loadModels();

  for (const [photoIndex, photoPath] of photoPaths.entries()) {
    try {
      const { result, image } = await recognizeFile(services, photoPath);
      const fileName = `${getOutputName(photoPaths, photoIndex)}.${result.hasCutOut ? 'webp' : 'jpg'}`;
      if (values.output) await writeFile(path.join(values.output, fileName), image);
      console.log(JSON.stringify(result));
    } catch (error) {
      reportFailure(`${photoPath}: ${getErrorMessage(error)}`);
    }
  }
});
