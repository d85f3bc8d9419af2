import { z } from 'zod';

import labelSetRows from '@/assets/data/label-sets.json';
import { ILLUSTRATION_NAMES } from '@/constants/illustrationNames';

const localizedTextSchema = z.object({ ko: z.string(), en: z.string() });

const labelSetSchema = z.object({
  id: z.string(),
  title: localizedTextSchema,
  illustration: z.enum(ILLUSTRATION_NAMES),
  slots: z.array(z.object({ labelId: z.int(), hint: localizedTextSchema })),
});

export type LabelSet = z.infer<typeof labelSetSchema>;
export type LabelSetSlot = LabelSet['slots'][number];

export const LABEL_SETS: readonly LabelSet[] = z.array(labelSetSchema).parse(labelSetRows);
