import { createFakeNetwork } from '@/dev/fakes/network';
import { findKoreanName } from '@/lib/labels/koreanNames';
import type { Candidate, Recognizer } from '@/lib/services/recognizer';

export const RECOGNIZER_BEHAVIORS = [
  'works',
  'noSubject',
  'neverLoads',
  'loadError',
  'neverFinishes',
  'inferenceError',
] as const;

export const MUG_LABEL_ID = 504;

const SUBJECT_BOUNDS = { x: 0, y: 0, width: 8, height: 8 };

export type FakeRecognizer = Recognizer & {
  behavior: (typeof RECOGNIZER_BEHAVIORS)[number];
  /** The result of every classify call. An empty list is a dark, blurred or blank photo. */
  candidates: Candidate[];
  isLanguageModelDownloaded: boolean;
  downloadCount: number;
  translatedNames: string[];
};

/** Returns fixed candidates, the input photo as the cut-out, and Korean names from a lookup table. */
export function createFakeRecognizer(network = createFakeNetwork()): FakeRecognizer {
  async function loadModels(): Promise<void> {
    if (recognizer.behavior === 'loadError') throw new Error("recognizer.behavior is 'loadError'");
    if (recognizer.behavior === 'neverLoads') await new Promise(() => {});
  }

  async function runInference(): Promise<void> {
    await loadModels();
    if (recognizer.behavior === 'inferenceError') throw new Error("recognizer.behavior is 'inferenceError'");
    if (recognizer.behavior === 'neverFinishes') await new Promise(() => {});
  }

  const recognizer: FakeRecognizer = {
    behavior: 'works',
    candidates: [{ labelId: MUG_LABEL_ID, confidence: 0.9 }],
    isLanguageModelDownloaded: true,
    downloadCount: 0,
    translatedNames: [],
    loadModels,
    async cutOut(photo) {
      await runInference();
      if (recognizer.behavior === 'noSubject') return null;
      return { cutOutImage: photo, subjectBounds: SUBJECT_BOUNDS, renderSubjectImage: async () => photo };
    },
    async classify() {
      await runInference();
      return recognizer.candidates;
    },
    async translate(nameEn) {
      recognizer.translatedNames.push(nameEn);
      return recognizer.isLanguageModelDownloaded ? (findKoreanName(nameEn) ?? nameEn) : null;
    },
    hasLanguageModel: async () => recognizer.isLanguageModelDownloaded,
    async downloadLanguageModel() {
      recognizer.downloadCount += 1;
      if (network.type === 'offline') throw new Error("network.type is 'offline'");
      recognizer.isLanguageModelDownloaded = true;
    },
  };
  return recognizer;
}
