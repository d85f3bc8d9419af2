import { CLASSIFIER_INPUT_EDGE } from '@/lib/recognition/classification';
import { createRecognizer } from '@/lib/recognition/createRecognizer';
import type { ModelName } from '@/lib/recognition/inferenceModel';
import { RGB_CHANNEL_COUNT } from '@/lib/recognition/modelInputs';
import { recognizePhoto } from '@/lib/recognition/recognizePhoto';
import { loadSkia } from '@/scripts/support/nodeSkia';
import { MUG_LABEL_ID } from '@/test/support/labelIds';

import {
  type CellFunction,
  COLORS,
  createClassifierOutput,
  createDisc,
  createGrid,
  createPhoto,
  createScriptedModel,
  inspectImage,
} from './fixtures';

const CUP_LABEL_ID = 968;
const MASK_EDGE = 50;
const SEGMENTER_INPUT_BYTE_LENGTH = (2 * MASK_EDGE) ** 2 * RGB_CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
const CLASSIFIER_INPUT_BYTE_LENGTH = CLASSIFIER_INPUT_EDGE ** 2 * RGB_CHANNEL_COUNT;
const LARGE_SUBJECT = createDisc(25, 25, 15);

type ModelOutputs = { masks?: CellFunction[]; scores?: Record<number, number>[] };

async function setUpRecognizer({
  masks = [LARGE_SUBJECT],
  scores = [{ [MUG_LABEL_ID]: 200 }],
}: ModelOutputs = {}) {
  const segmenterOutputs = masks.map((mask) => Float32Array.from(createGrid(MASK_EDGE, mask)).buffer);
  const models = {
    segmenter: createScriptedModel(SEGMENTER_INPUT_BYTE_LENGTH, segmenterOutputs),
    classifier: createScriptedModel(CLASSIFIER_INPUT_BYTE_LENGTH, scores.map(createClassifierOutput)),
  };
  const loadModel = jest.fn(async (name: ModelName) => models[name]);
  return { ...models, loadModel, recognizer: createRecognizer({ Skia: await loadSkia(), loadModel }) };
}

/** A square of `color` in the middle of a white photo. */
function createObjectPhoto(color = 'red', edge = 500): Promise<Uint8Array> {
  const rectangles = [{ x: 0.3 * edge, y: 0.3 * edge, width: 0.4 * edge, height: 0.4 * edge, color }];
  return createPhoto({ width: edge, height: edge, background: 'white', rectangles });
}

afterEach(() => jest.restoreAllMocks());

describe('loadModels', () => {
  it('is not called by createRecognizer', async () => {
    expect((await setUpRecognizer()).loadModel).not.toHaveBeenCalled();
  });

  it('loads each model once for concurrent calls', async () => {
    const { recognizer, loadModel } = await setUpRecognizer();
    await Promise.all([recognizer.loadModels(), recognizer.loadModels()]);
    expect(loadModel.mock.calls).toEqual([['segmenter'], ['classifier']]);
  });

  it('loads again after a rejection', async () => {
    const { recognizer, loadModel } = await setUpRecognizer();
    loadModel.mockRejectedValueOnce(new Error('out of memory'));
    await expect(recognizer.loadModels()).rejects.toThrow('out of memory');
    await expect(recognizer.loadModels()).resolves.toBeUndefined();
  });
});

describe('cutOut', () => {
  it('resolves to null when the mask has no subject', async () => {
    const { recognizer } = await setUpRecognizer({ masks: [() => -10] });
    expect(await recognizer.cutOut(await createObjectPhoto())).toBeNull();
  });

  it('rejects when the segmenter returns NaN', async () => {
    const { recognizer } = await setUpRecognizer({ masks: [() => NaN] });
    await expect(recognizer.cutOut(await createObjectPhoto())).rejects.toThrow('segmenter output 0 is NaN');
  });

  it('gives bounds in pixels of a photo that is larger than its decoded image', async () => {
    const { recognizer } = await setUpRecognizer();
    const cutOut = await recognizer.cutOut(await createObjectPhoto('red', 2000));
    expect(cutOut?.subjectBounds.width).toBeCloseTo(1200, -2);
  });

  it('segments the region around a small subject a second time', async () => {
    const { recognizer, segmenter } = await setUpRecognizer({
      masks: [createDisc(25, 25, 5), LARGE_SUBJECT],
    });
    const cutOut = await recognizer.cutOut(await createObjectPhoto());
    expect(segmenter.inputs).toHaveLength(2);
    expect(cutOut?.subjectBounds.width).toBeCloseTo(100, -1);
  });

  it('renders the subject image of its own photo after another photo was recognised', async () => {
    const { recognizer } = await setUpRecognizer();
    const [cutOut] = await Promise.all([
      recognizer.cutOut(await createObjectPhoto('red')),
      recognizer.cutOut(await createObjectPhoto('blue')),
    ]);
    const image = await inspectImage((await cutOut?.renderSubjectImage()) ?? new Uint8Array());
    expect(image.getColor(0.5, 0.5)).toEqual(COLORS.red);
  });
});

describe('classify', () => {
  it('runs once when the first result is confident', async () => {
    const { recognizer, classifier } = await setUpRecognizer();
    await recognizePhoto(recognizer, await createObjectPhoto());
    expect(classifier.inputs).toHaveLength(1);
  });

  it('combines a second crop with an uncertain first result', async () => {
    const { recognizer } = await setUpRecognizer({
      scores: [
        { [MUG_LABEL_ID]: 200, [CUP_LABEL_ID]: 199, 0: 199 },
        { [MUG_LABEL_ID]: 150, [CUP_LABEL_ID]: 200 },
      ],
    });
    expect((await recognizePhoto(recognizer, await createObjectPhoto()))?.candidate.labelId).toBe(
      CUP_LABEL_ID,
    );
  });
});

it('runs no model on a blank photo', async () => {
  const { recognizer, segmenter, classifier } = await setUpRecognizer();
  expect(await recognizePhoto(recognizer, await createObjectPhoto('white'))).toBeNull();
  expect([...segmenter.inputs, ...classifier.inputs]).toEqual([]);
});

it('decodes a photo once for cutOut and classify', async () => {
  const { recognizer } = await setUpRecognizer();
  const decodeSpy = jest.spyOn((await loadSkia()).Image, 'MakeImageFromEncoded');
  await recognizePhoto(recognizer, await createObjectPhoto());
  expect(decodeSpy).toHaveBeenCalledTimes(1);
});

it('recognises a photo after one that could not be decoded', async () => {
  const { recognizer } = await setUpRecognizer();
  await expect(recognizePhoto(recognizer, Uint8Array.of(1, 2, 3))).rejects.toThrow('not a JPEG');
  expect((await recognizePhoto(recognizer, await createObjectPhoto()))?.candidate.labelId).toBe(MUG_LABEL_ID);
});

it('translates a label from the bundled dictionary', async () => {
  expect(await (await setUpRecognizer()).recognizer.translate('teddy bear')).toBe('곰 인형');
});
