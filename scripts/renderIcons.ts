import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const ICON_EDGE = 1024;

/** An SVG source, centred. `scale` is its edge as a fraction of the icon's. */
type Layer = { fileName: string; scale: number; hasShadow?: boolean };

const BACKGROUND: Layer = { fileName: 'background.svg', scale: 1 };
/** Android's launcher masks keep only the central 61% of an adaptive icon. */
const ADAPTIVE_SCALE = 0.52;

const ICONS: Record<string, Layer[]> = {
  'icon.png': [BACKGROUND, { fileName: 'capsule.svg', scale: 0.76, hasShadow: true }],
  'adaptive-background.png': [BACKGROUND],
  'adaptive-foreground.png': [{ fileName: 'capsule.svg', scale: ADAPTIVE_SCALE, hasShadow: true }],
  'adaptive-monochrome.png': [{ fileName: 'capsule-monochrome.svg', scale: ADAPTIVE_SCALE }],
  'splash.png': [{ fileName: 'capsule.svg', scale: 0.8, hasShadow: true }],
};

function createLayerMarkup({ fileName, scale, hasShadow }: Layer): string {
  const source = readFileSync(path.join(ICON_DIRECTORY, 'source', fileName), 'utf8');
  const edge = ICON_EDGE * scale;
  const offset = (ICON_EDGE - edge) / 2;
  const style = hasShadow ? `filter: drop-shadow(0 ${edge * 0.03}px ${edge * 0.03}px #A82E5055)` : '';
  return `<g style="${style}"><svg x="${offset}" y="${offset}" width="${edge}" height="${edge}">${source}</svg></g>`;
}

for (const [fileName, layers] of Object.entries(ICONS)) {
  const markup = layers.map(createLayerMarkup).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_EDGE}" height="${ICON_EDGE}">${markup}</svg>`;
  writeFileSync(path.join(ICON_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}
