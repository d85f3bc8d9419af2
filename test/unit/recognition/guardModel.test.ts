import { guardModel } from '@/lib/recognition/guardModel';
import { yieldToEventLoop } from '@/lib/utilities/timers';

/** Like react-native-fast-tflite: one buffer for every run, and no lock. It rejects an input of 0. */
function createEchoModel() {
  const sharedBuffer = new Uint8Array(1);
  return guardModel({
    inputByteLength: 1,
    async run(input) {
      sharedBuffer.set(new Uint8Array(input));
      await yieldToEventLoop();
      if (sharedBuffer[0] === 0) throw new Error('input is 0');
      return sharedBuffer.buffer;
    },
  });
}

it('rejects an input of the wrong byteLength', async () => {
  await expect(createEchoModel().run(new ArrayBuffer(2))).rejects.toThrow(
    'input.byteLength is 2, expected 1',
  );
});

it('gives each of several concurrent runs its own output', async () => {
  const model = createEchoModel();
  const outputs = await Promise.all([1, 2, 3].map((value) => model.run(Uint8Array.of(value).buffer)));
  expect(outputs.map((output) => new Uint8Array(output)[0])).toEqual([1, 2, 3]);
});

it('runs again after a rejected run', async () => {
  const model = createEchoModel();
  await expect(model.run(Uint8Array.of(0).buffer)).rejects.toThrow('input is 0');
  expect(new Uint8Array(await model.run(Uint8Array.of(7).buffer))[0]).toBe(7);
});
