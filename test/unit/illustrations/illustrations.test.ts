import { readdirSync } from 'node:fs';
import path from 'node:path';

import achievementRows from '@/assets/data/achievements.json';
import poolRows from '@/assets/data/daily-targets.json';
import labelSetRows from '@/assets/data/label-sets.json';
import { ILLUSTRATION_NAMES } from '@/constants/illustrationNames';

const ILLUSTRATION_DIRECTORY = path.resolve(__dirname, '../../../assets/images/illustrations');

function getFileName(illustrationName: string): string {
  return `${illustrationName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}.webp`;
}

describe('ILLUSTRATION_NAMES', () => {
  it('matches the files in the illustration directory', () => {
    const fileNames = readdirSync(ILLUSTRATION_DIRECTORY).filter((fileName) => fileName.endsWith('.webp'));
    expect(new Set(fileNames)).toEqual(new Set(ILLUSTRATION_NAMES.map(getFileName)));
  });

  it('includes every illustration that the JSON tables reference', () => {
    const illustrationNames = new Set<string>(ILLUSTRATION_NAMES);
    const rows = [...achievementRows, ...labelSetRows, ...poolRows.home, ...poolRows.outOfHome];
    expect(rows.filter((row) => !illustrationNames.has(row.illustration))).toEqual([]);
  });
});
