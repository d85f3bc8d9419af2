import { z } from 'zod';

import { REWARDED_AD_BEHAVIORS } from '@/dev/fakes/ads';
import { CAMERA_BEHAVIORS } from '@/dev/fakes/camera';
import { LOCATION_BEHAVIORS } from '@/dev/fakes/location';
import { NETWORK_TYPES } from '@/dev/fakes/network';
import { MUG_LABEL_ID, RECOGNIZER_BEHAVIORS } from '@/dev/fakes/recognizer';

/** The AsyncStorage key, which in a browser is a localStorage key. */
export const DEV_SETTINGS_KEY = 'devSettings';

const permissionStatus = z.enum(['requestable', 'granted', 'blocked']);

/** `default` is the phone's own camera or location on a phone, and the coffee photo or the fake in a browser. */
export const devSettingsSchema = z.object({
  /** Replaces the stored data at the next launch, and is then cleared. */
  pendingCollection: z.enum(['firstLaunch', 'empty', 'demo', 'large', 'edgeCases']).nullable().default(null),
  language: z.enum(['device', 'ko', 'en']).default('device'),
  textScale: z.number().default(1),
  cameraSource: z
    .enum(['default', 'webcam', 'coffee', 'cat', 'dark', 'illustration', 'file'])
    .default('default'),
  /** The JPEG of the `file` camera source. */
  chosenPhotoBase64: z.string().default(''),
  cameraBehavior: z.enum(CAMERA_BEHAVIORS).default('works'),
  cameraPermission: permissionStatus.default('requestable'),
  recognizer: z.enum(['real', 'fake']).default('real'),
  recognizerBehavior: z.enum(RECOGNIZER_BEHAVIORS).default('works'),
  labelId: z.number().default(MUG_LABEL_ID),
  confidence: z.enum(['high', 'ambiguous', 'low']).default('high'),
  languageModel: z.enum(['downloaded', 'missing']).default('downloaded'),
  randomValue: z.union([z.literal('random'), z.number()]).default('random'),
  locationSource: z.enum(['default', 'fake']).default('default'),
  locationBehavior: z.enum(LOCATION_BEHAVIORS).default('works'),
  locationPermission: permissionStatus.default('requestable'),
  promptResult: permissionStatus.default('granted'),
  banner: z.enum(['none', 'filled', 'throws']).default('none'),
  rewardedAd: z.enum(REWARDED_AD_BEHAVIORS).default('rewards'),
  network: z.enum(NETWORK_TYPES).default('wifi'),
  disk: z.enum(['works', 'full', 'failsToWrite']).default('works'),
  database: z.enum(['works', 'failsToOpen']).default('works'),
  isPanelButtonVisible: z.boolean().default(true),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export type CollectionName = NonNullable<DevSettings['pendingCollection']>;

export const DEFAULT_DEV_SETTINGS = devSettingsSchema.parse({});
