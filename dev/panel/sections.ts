import { type DevSettings, devSettingsSchema } from '@/dev/settings';
import { getLabel } from '@/lib/labels/labels';

export type PanelOption = { label: string; value: DevSettings[keyof DevSettings] };

export type PanelRow = { name: keyof DevSettings; title: string; options: PanelOption[] };

type EnumSchema = { unwrap: () => { options: NonNullable<PanelOption['value']>[] } };

/** One label of each rarity. */
const FAKE_LABEL_IDS = [504, 963, 850, 340, 698];

const { shape } = devSettingsSchema;

/** Labels each value with its own words: `failsToLoad` becomes "fails to load". */
function createOptions(values: NonNullable<PanelOption['value']>[]): PanelOption[] {
  return values.map((value) => ({ value, label: String(value).replace(/[A-Z]/g, ' $&').toLowerCase() }));
}

function createEnumRow(name: keyof DevSettings, title: string, schema: EnumSchema): PanelRow {
  return { name, title, options: createOptions(schema.unwrap().options) };
}

function createLabelOption(labelId: number): PanelOption {
  const { nameEn, rarity } = getLabel(labelId);
  return { value: labelId, label: `${nameEn} ★${rarity}` };
}

export const PANEL_SECTIONS: Record<string, PanelRow[]> = {
  App: [
    createEnumRow('pendingCollection', 'Replace all data with', shape.pendingCollection.unwrap()),
    createEnumRow('language', 'Language', shape.language),
    { name: 'textScale', title: 'Text scale (browser only)', options: createOptions([1, 1.3, 2]) },
    {
      name: 'randomValue',
      title: 'Random value (0 catches)',
      options: createOptions(['random', 0, 0.5, 0.9, 0.999]),
    },
  ],
  Camera: [
    createEnumRow('cameraSource', 'Source', shape.cameraSource),
    createEnumRow('cameraBehavior', 'Fake camera', shape.cameraBehavior),
  ],
  Recognizer: [
    createEnumRow('recognizer', 'Models', shape.recognizer),
    { name: 'labelId', title: 'Fake label', options: FAKE_LABEL_IDS.map(createLabelOption) },
    createEnumRow('confidence', 'Fake confidence', shape.confidence),
    createEnumRow('recognizerBehavior', 'Fake recognizer', shape.recognizerBehavior),
    createEnumRow('languageModel', 'Fake language model', shape.languageModel),
  ],
  'Fake permissions': [
    createEnumRow('cameraPermission', 'Camera', shape.cameraPermission),
    createEnumRow('locationPermission', 'Location', shape.locationPermission),
    createEnumRow('promptResult', 'Status after the next prompt', shape.promptResult),
  ],
  Location: [
    createEnumRow('locationSource', 'Source', shape.locationSource),
    createEnumRow('locationBehavior', 'Fake location', shape.locationBehavior),
  ],
  Ads: [
    createEnumRow('banner', 'Banner', shape.banner),
    createEnumRow('rewardedAd', 'Rewarded ad', shape.rewardedAd),
  ],
  Faults: [
    createEnumRow('network', 'Network', shape.network),
    createEnumRow('disk', 'Disk', shape.disk),
    createEnumRow('database', 'Database', shape.database),
  ],
};
