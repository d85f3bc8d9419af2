import { loadModel } from '@/lib/platform/loadModel';

const mockLoadTensorflowModel = jest.fn();

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: (...args: unknown[]) => mockLoadTensorflowModel(...args),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${assetId}.tflite` }),
    }),
  },
}));
// Metro turns these binary files into asset ids.
jest.mock('@/assets/models/classifier.tflite', () => 1);
jest.mock('@/assets/models/segmenter.tflite', () => 2);

const OUTPUT = new ArrayBuffer(1001);

function mockModel(dataType: string, shape: number[]) {
  const model = { inputs: [{ name: 'input', dataType, shape }], run: async () => [OUTPUT] };
  mockLoadTensorflowModel.mockResolvedValue(model);
}

it.each([
  ['classifier', 'file:///cache/1.tflite'],
  ['segmenter', 'file:///cache/2.tflite'],
] as const)('loads the %s from its local file with no delegate', async (name, expectedUrl) => {
  mockModel('uint8', [1, 299, 299, 3]);

  await loadModel(name);

  expect(mockLoadTensorflowModel).toHaveBeenLastCalledWith({ url: expectedUrl }, []);
});

it.each([
  ['uint8', [1, 299, 299, 3], 268_203],
  ['float32', [1, 256, 256, 3], 786_432],
])('calculates the byte length of a %s input of shape %j', async (dataType, shape, expectedByteLength) => {
  mockModel(dataType, shape);

  expect((await loadModel('segmenter')).inputByteLength).toBe(expectedByteLength);
});

it('rejects a model with another input type', async () => {
  mockModel('int64', [1]);

  await expect(loadModel('classifier')).rejects.toThrow('dataType is int64');
});

it('resolves a run to the first output tensor', async () => {
  mockModel('uint8', [1]);
  const model = await loadModel('classifier');

  expect(await model.run(new ArrayBuffer(1))).toBe(OUTPUT);
});
