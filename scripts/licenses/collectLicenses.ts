import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listProductionPackages, type ProductionPackage } from '@/scripts/licenses/productionPackages';

type Notice = { name: string; license: string; text: string };

const APACHE_TEXT_PATH = 'assets/licenses/apache-2.0.txt';

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^\/\/ ?/gm, '')
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{8,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function createNotice(name: string, license: string, textPath: string): Notice {
  return { name, license, text: readLicenseText(textPath) };
}

function createPackageNotice({ name, license, directory }: ProductionPackage): Notice {
  const fileName = readdirSync(directory)
    .sort()
    .find((candidate) => /^licen[cs]e/i.test(candidate));
  if (fileName) return createNotice(name, license, path.join(directory, fileName));
  if (license === 'Apache-2.0') return createNotice(name, license, APACHE_TEXT_PATH);
  return {
    name,
    license,
    text: `https://www.npmjs.com/package/${name}\n\nhttps://spdx.org/licenses/${license}`,
  };
}

/** The content of assets/data/licenses.json. Run from the project's root. Equal texts are stored once. */
export function collectLicenses() {
  const texts: string[] = [];

  function indexText({ name, license, text }: Notice) {
    if (!texts.includes(text)) texts.push(text);
    return { name, license, textIndex: texts.indexOf(text) };
  }

  const models = [
    createNotice('Inception V3 (Google)', 'Apache-2.0', APACHE_TEXT_PATH),
    createNotice('U²-Net (Qin et al.), modified', 'Apache-2.0', APACHE_TEXT_PATH),
  ];
  const artwork = [
    createNotice('Pretendard', 'OFL-1.1', 'assets/licenses/pretendard.txt'),
    createNotice('Jua', 'OFL-1.1', 'assets/licenses/jua.txt'),
    createNotice('Fluent Emoji (Microsoft)', 'MIT', 'assets/licenses/fluent-emoji.txt'),
    createNotice('Ionicons', 'MIT', 'assets/licenses/ionicons.txt'),
  ];
  const libraries = [
    createNotice('LiteRT and TensorFlow Lite (Google)', 'Apache-2.0', APACHE_TEXT_PATH),
    createNotice('Skia (Google)', 'BSD-3-Clause', 'node_modules/canvaskit-wasm/LICENSE'),
    ...listProductionPackages(process.cwd()).map(createPackageNotice),
  ];

  return {
    models: models.map(indexText),
    artwork: artwork.map(indexText),
    libraries: libraries.map(indexText),
    texts,
  };
}
