import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { Language } from '@/lib/i18n/language';
import type { Variant } from '@/scripts/screenshots/driver';
import type { Scene } from '@/scripts/screenshots/scene';
import { BOOK_SCENES } from '@/scripts/screenshots/scenes/book';
import { CAMERA_SCENES } from '@/scripts/screenshots/scenes/camera';
import { CAPTURE_SCENES } from '@/scripts/screenshots/scenes/capture';
import { REWARD_SCENES } from '@/scripts/screenshots/scenes/rewards';
import { SETTINGS_SCENES } from '@/scripts/screenshots/scenes/settings';
import { START_SCENES } from '@/scripts/screenshots/scenes/start';

const SCENES = [
  ...START_SCENES,
  ...CAMERA_SCENES,
  ...CAPTURE_SCENES,
  ...REWARD_SCENES,
  ...BOOK_SCENES,
  ...SETTINGS_SCENES,
];

const sizeSchema = z.string().regex(/^\d+x\d+$/, 'expected WIDTHxHEIGHT');

const optionsSchema = z.object({
  scene: z.array(z.string()).default(['']),
  language: z.array(z.enum(['ko', 'en'])).default(['ko', 'en']),
  size: z.array(sizeSchema).default(['390x844', '320x568', '430x932']),
  'large-text': z.boolean().default(false),
  'pixel-ratio': z.coerce.number().positive().default(1),
});

type Options = z.infer<typeof optionsSchema>;

function createVariant(language: Language, size: string, options: Options): Variant {
  const [width = 0, height = 0] = size.split('x').map(Number);
  return {
    name: `${language}-${size}${options['large-text'] ? '-large-text' : ''}`,
    language,
    viewport: { width, height },
    textScale: options['large-text'] ? 2 : 1,
    pixelRatio: options['pixel-ratio'],
  };
}

export function parseOptions(): { variants: Variant[]; scenes: Scene[] } {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', multiple: true },
      language: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
      'large-text': { type: 'boolean' },
      'pixel-ratio': { type: 'string' },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));

  const scenes = SCENES.filter(({ name }) => options.scene.some((prefix) => name.startsWith(prefix)));
  if (scenes.length === 0) {
    throw new Error(`--scene matches none of: ${SCENES.map(({ name }) => name).join(', ')}`);
  }
  const variants = options.size.flatMap((size) =>
    options.language.map((language) => createVariant(language, size, options)),
  );
  return { variants, scenes };
}
