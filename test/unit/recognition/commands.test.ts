import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEDDY_BEAR_LABEL_ID } from '@/test/support/labelIds';

import { createPhoto, getSamplePath, PROJECT_DIRECTORY } from './fixtures';

const ESPRESSO_LABEL_ID = 967;

const directory = mkdtempSync(path.join(tmpdir(), 'ssokdex-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runScript(scriptName: string, ...scriptArguments: string[]) {
  return spawnSync('npm', ['run', '--silent', scriptName, '--', ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

describe('recognize', () => {
  const outputDirectory = path.join(directory, 'cut-outs');
  const unreadablePath = path.join(directory, 'unreadable.jpg');
  let result: ReturnType<typeof runScript>;

  beforeAll(() => {
    writeFileSync(unreadablePath, 'plain text');
    result = runScript(
      'recognize',
      '--output',
      outputDirectory,
      unreadablePath,
      getSamplePath('coffee'),
      getSamplePath('dark'),
    );
  });

  it('prints only one JSON line for each readable photo', () => {
    const lines = result.stdout.trimEnd().split('\n');
    expect(lines.map((line): unknown => JSON.parse(line))).toEqual([
      {
        path: getSamplePath('coffee'),
        labelId: ESPRESSO_LABEL_ID,
        nameEn: 'espresso',
        nameKo: '에스프레소',
        confidence: expect.any(Number),
        isAccepted: true,
        hasCutOut: true,
        durationMs: expect.any(Number),
      },
      expect.objectContaining({
        path: getSamplePath('dark'),
        labelId: null,
        isAccepted: false,
        hasCutOut: false,
      }),
    ]);
  });

  it('names the unreadable photo and exits with status 1', () => {
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(unreadablePath) });
  });

  it('writes the cut-out, or the centre square when there is none', () => {
    expect(readdirSync(outputDirectory).sort()).toEqual(['coffee.cutout.webp', 'dark.cutout.jpg']);
  });
});

describe('evaluate', () => {
  const outputDirectory = path.join(directory, 'sheets');
  let result: ReturnType<typeof runScript>;

  beforeAll(async () => {
    // The mask is the saucer's bounding box, and an ellipse covers 0.79 of its box.
    const rectangles = [{ x: 75, y: 15, width: 405, height: 375, color: 'white' }];
    writeFileSync(
      path.join(directory, 'mask.png'),
      await createPhoto({ width: 600, height: 400, background: 'black', rectangles }),
    );
    const manifest = {
      objects: [ESPRESSO_LABEL_ID, TEDDY_BEAR_LABEL_ID].map((labelId) => ({
        path: getSamplePath('coffee'),
        expectedLabelIds: [labelId],
      })),
      unusable: [{ path: getSamplePath('dark') }],
      segmentation: [{ path: getSamplePath('coffee'), maskPath: 'mask.png' }],
    };
    writeFileSync(path.join(directory, 'manifest.json'), JSON.stringify(manifest));
    result = runScript('evaluate', directory, '--output', outputDirectory);
  });

  it("prints each group's figure, and null for a missing group", () => {
    expect(JSON.parse(result.stdout)).toEqual({
      objectsAccuracy: 0.5,
      imagenetAccuracy: null,
      falseAcceptRate: 0,
      segmentationIou: expect.closeTo(0.77, 1),
    });
  });

  it('writes a contact sheet for each group', () => {
    expect(readdirSync(outputDirectory).sort()).toEqual([
      'objects-1.jpg',
      'segmentation-1.jpg',
      'unusable-1.jpg',
    ]);
  });
});

describe('models:convert', () => {
  it('refuses a source file with another hash', () => {
    const result = runScript('models:convert', getSamplePath('cat'), path.join(directory, 'model.tflite'));
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('SHA-256 of') });
  });
});
