import { Builder } from 'flatbuffers';

import { BUFFER_ALIGNMENT, FILE_IDENTIFIER } from '@/scripts/convertSegmenter/tfliteSchema';

/** A table's fields by field index. */
export type Table = Record<number, Field>;

type Field =
  | { int8: number }
  | { int32: number }
  | { string: string }
  | { bytes: Uint8Array }
  | { int32s: number[] }
  | { table: Table }
  | { tables: Table[] };

const WORD_BYTE_LENGTH = 4;

export function writeFlatBuffer(rootTable: Table): Uint8Array {
  const builder = new Builder();
  // Every given field is written, so the schema's default values need not be known.
  builder.forceDefaults(true);
  builder.finish(writeTable(builder, rootTable), FILE_IDENTIFIER);
  return builder.asUint8Array();
}

function writeTable(builder: Builder, table: Table): number {
  // FlatBuffers requires a table's children to be written before the table is started.
  const fields = Object.entries(table).map(([index, field]) => ({
    index: Number(index),
    field,
    childOffset: writeChild(builder, field),
  }));

  builder.startObject(Math.max(0, ...fields.map(({ index }) => index + 1)));
  for (const { index, field, childOffset } of fields) {
    if (childOffset !== null) builder.addFieldOffset(index, childOffset, 0);
    if ('int8' in field) builder.addFieldInt8(index, field.int8, 0);
    if ('int32' in field) builder.addFieldInt32(index, field.int32, 0);
  }
  return builder.endObject();
}

/** Returns null for a scalar, which is stored inside its table. */
function writeChild(builder: Builder, field: Field): number | null {
  if ('string' in field) return builder.createString(field.string);
  if ('table' in field) return writeTable(builder, field.table);
  if ('bytes' in field) return writeAlignedBytes(builder, field.bytes);
  if ('int32s' in field) return writeWordVector(builder, field.int32s, (value) => builder.addInt32(value));
  if ('tables' in field) {
    const offsets = field.tables.map((table) => writeTable(builder, table));
    return writeWordVector(builder, offsets, (offset) => builder.addOffset(offset));
  }
  return null;
}

// Vectors are built from their last element to their first.

function writeAlignedBytes(builder: Builder, bytes: Uint8Array): number {
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  bytes
    .slice()
    .reverse()
    .forEach((byte) => builder.addInt8(byte));
  return builder.endVector();
}

function writeWordVector(builder: Builder, values: number[], addValue: (value: number) => void): number {
  builder.startVector(WORD_BYTE_LENGTH, values.length, WORD_BYTE_LENGTH);
  [...values].reverse().forEach(addValue);
  return builder.endVector();
}
