import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onnx } from 'onnx-proto';

import { convertModel } from '@/scripts/convertSegmenter/convertModel';
import { loadModelFile } from '@/scripts/support/nodeLiteRt';

function createInitializer(name: string, dims: number[], values: number[]): onnx.ITensorProto {
  return { name, dims, rawData: new Uint8Array(Float32Array.from(values).buffer) };
}

/** A 3x3 kernel over RGB, in OIHW order, that copies the green channel of the pixel to the right. */
const KERNEL = Array.from({ length: 27 }, (_, index) => Number(index === 1 * 9 + 1 * 3 + 2));

const GRAPH: onnx.IGraphProto = {
  initializer: [createInitializer('weights', [1, 3, 3, 3], KERNEL), createInitializer('biases', [1], [-1])],
  node: [
    {
      opType: 'Conv',
      input: ['input', 'weights', 'biases'],
      output: ['convolved'],
      attribute: [{ name: 'dilations', ints: [1, 1] }],
    },
    { opType: 'Relu', input: ['convolved'], output: ['rectified'] },
    { opType: 'Softmax', input: ['rectified'], output: ['unsupported'] },
  ],
};

function convertGraph(outputName: string): Uint8Array {
  return convertModel(onnx.ModelProto.encode({ graph: GRAPH }).finish(), {
    inputName: 'input',
    inputEdge: 2,
    outputName,
  });
}

it('converts a convolution and its Relu to a model that LiteRT runs', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'ssokdex-'));
  const modelPath = path.join(directory, 'model.tflite');
  await writeFile(modelPath, convertGraph('rectified'));
  const model = await loadModelFile(modelPath).finally(() => rm(directory, { recursive: true }));

  const output = await model.run(Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12).buffer);

  expect([...new Float32Array(output)]).toEqual([4, 0, 10, 0]);
});

it('throws on an unsupported operator', () => {
  expect(() => convertGraph('unsupported')).toThrow('opType Softmax is not supported');
});
