const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9] as const;
const JPEG_MARKER_BYTE_LENGTH = 2;

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
/** The type "IEND" and its checksum. */
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] as const;

const RIFF_SIGNATURE = [0x52, 0x49, 0x46, 0x46];
const RIFF_HEADER_BYTE_LENGTH = 8;

/** Skia decodes a truncated file without an error and fills the missing rows, so the container is checked. */
export function assertImageComplete(image: Uint8Array): void {
  if (isImageTruncated(image)) throw new Error(`the image is truncated after ${image.byteLength} bytes`);
}

function isImageTruncated(image: Uint8Array): boolean {
  const view = new DataView(image.buffer, image.byteOffset, image.byteLength);
  if (matchesBytes(image, JPEG_SIGNATURE, 0)) {
    return !includesBytes(image, JPEG_END_OF_IMAGE, findJpegScanOffset(view));
  }
  if (matchesBytes(image, PNG_SIGNATURE, 0)) return !includesBytes(image, PNG_END_CHUNK, 0);
  if (matchesBytes(image, RIFF_SIGNATURE, 0)) {
    const payloadByteLength = image.byteLength - RIFF_HEADER_BYTE_LENGTH;
    return payloadByteLength < 0 || payloadByteLength < view.getUint32(RIFF_SIGNATURE.length, true);
  }
  return false;
}

/** Skips the header segments, because an EXIF thumbnail has an end-of-image marker of its own. */
function findJpegScanOffset(view: DataView): number {
  let offset = JPEG_SIGNATURE.length;
  while (offset + JPEG_MARKER_BYTE_LENGTH + Uint16Array.BYTES_PER_ELEMENT <= view.byteLength) {
    const markerCode = view.getUint8(offset + 1);
    if (markerCode === JPEG_START_OF_SCAN) return offset;
    const isFillByte = markerCode === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : JPEG_MARKER_BYTE_LENGTH + view.getUint16(offset + JPEG_MARKER_BYTE_LENGTH);
  }
  return view.byteLength;
}

function matchesBytes(bytes: Uint8Array, pattern: readonly number[], offset: number): boolean {
  return pattern.every((value, index) => bytes[offset + index] === value);
}

/** Searches backwards, because the pattern is normally at the end. Some cameras append data after it. */
function includesBytes(
  bytes: Uint8Array,
  pattern: readonly [number, ...number[]],
  minOffset: number,
): boolean {
  let offset = bytes.lastIndexOf(pattern[0]);
  while (offset >= minOffset && !matchesBytes(bytes, pattern, offset)) {
    offset = bytes.subarray(0, offset).lastIndexOf(pattern[0]);
  }
  return offset >= minOffset;
}
