import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

const photoSchema = z.object({ path: z.string() });
const labeledPhotoSchema = photoSchema.extend({ expectedLabelIds: z.array(z.number().int()) });
const maskedPhotoSchema = photoSchema.extend({ maskPath: z.string() });

/** Paths are relative to the manifest's directory. */
const manifestSchema = z.object({
  objects: z.array(labeledPhotoSchema).default([]),
  imagenet: z.array(labeledPhotoSchema).default([]),
  unusable: z.array(photoSchema).default([]),
  segmentation: z.array(maskedPhotoSchema).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestPhoto = z.infer<typeof photoSchema>;
export type LabeledPhoto = z.infer<typeof labeledPhotoSchema>;
export type MaskedPhoto = z.infer<typeof maskedPhotoSchema>;

export async function readManifest(directory: string): Promise<Manifest> {
  const manifestPath = path.join(directory, 'manifest.json');
  const result = manifestSchema.safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!result.success) throw new Error(`${manifestPath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
