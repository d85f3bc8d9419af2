import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  type SkFont,
  type Skia as FullSkiaApi,
} from '@shopify/react-native-skia/lib/module/skia/types';

import { getLongEdge } from '@/lib/recognition/bounds';
import { renderImage, withDisposal } from '@/lib/recognition/skiaResources';
import { loadSkia } from '@/scripts/support/nodeSkia';

export type ContactSheetTile = { image: Uint8Array; captionLines: string[] };

const COLUMN_COUNT = 7;
const ROW_COUNT = 4;
const TILES_PER_SHEET = COLUMN_COUNT * ROW_COUNT;
const IMAGE_EDGE = 260;
const PADDING = 12;
const LINE_HEIGHT = 18;
const FONT_SIZE = 15;
const TILE_WIDTH = IMAGE_EDGE + 2 * PADDING;
const TILE_HEIGHT = TILE_WIDTH + 2 * LINE_HEIGHT;
const SHEET_SIZE = { width: COLUMN_COUNT * TILE_WIDTH, height: ROW_COUNT * TILE_HEIGHT };
const SHEET_JPEG_QUALITY = 92;

/** Dark, like the capture screen, so that the outline shows. */
const BACKGROUND_COLOR = '#232A4D';
const TEXT_COLOR = '#FFFFFF';
const FONT_PATH = path.resolve(__dirname, '../../assets/fonts/Pretendard-Regular.otf');

/** Writes `<groupName>-1.jpg`, `<groupName>-2.jpg` and so on. */
export async function writeContactSheets(
  outputDirectory: string,
  groupName: string,
  tiles: ContactSheetTile[],
): Promise<void> {
  const Skia = await loadSkia();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(new Uint8Array(await readFile(FONT_PATH))),
  );
  if (!typeface) throw new Error(`${FONT_PATH} is not a font`);
  const font = Skia.Font(typeface, FONT_SIZE);

  await mkdir(outputDirectory, { recursive: true });
  for (let sheetIndex = 0; sheetIndex * TILES_PER_SHEET < tiles.length; sheetIndex += 1) {
    const sheetTiles = tiles.slice(sheetIndex * TILES_PER_SHEET, (sheetIndex + 1) * TILES_PER_SHEET);
    await writeFile(
      path.join(outputDirectory, `${groupName}-${sheetIndex + 1}.jpg`),
      encodeSheet(Skia, font, sheetTiles),
    );
  }
  font.dispose();
  typeface.dispose();
}

function encodeSheet(Skia: FullSkiaApi, font: SkFont, tiles: ContactSheetTile[]): Uint8Array {
  const sheet = renderImage(Skia, SHEET_SIZE, (canvas) => {
    canvas.clear(Skia.Color(BACKGROUND_COLOR));
    tiles.forEach(({ image, captionLines }, index) => {
      canvas.save();
      canvas.translate(
        (index % COLUMN_COUNT) * TILE_WIDTH + PADDING,
        Math.floor(index / COLUMN_COUNT) * TILE_HEIGHT + PADDING,
      );
      drawCaption(Skia, canvas, font, captionLines);
      drawTileImage(Skia, canvas, image);
      canvas.restore();
    });
  });
  return withDisposal(sheet, () => sheet.encodeToBytes(ImageFormat.JPEG, SHEET_JPEG_QUALITY));
}

function drawCaption(Skia: FullSkiaApi, canvas: SkCanvas, font: SkFont, lines: string[]): void {
  withDisposal(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(TEXT_COLOR));
    lines.forEach((line, index) =>
      canvas.drawText(line, 0, IMAGE_EDGE + (index + 1) * LINE_HEIGHT, paint, font),
    );
  });
}

/** Leaves the canvas scaled. */
function drawTileImage(Skia: FullSkiaApi, canvas: SkCanvas, bytes: Uint8Array): void {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`the tile's ${bytes.byteLength} bytes are not an image`);
  withDisposal(image, () => {
    const scale = IMAGE_EDGE / getLongEdge({ width: image.width(), height: image.height() });
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}
