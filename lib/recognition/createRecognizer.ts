import { findKoreanName } from '@/lib/labels/koreanNames';
import { classifyPhoto } from '@/lib/recognition/classification';
import { encodeCutOutImage, encodeSubjectImage } from '@/lib/recognition/cutOutImages';
import { guardModel } from '@/lib/recognition/guardModel';
import type { InferenceModel, ModelLoader, ModelName } from '@/lib/recognition/inferenceModel';
import { createPhotoCache } from '@/lib/recognition/photoCache';
import { findSubjectShape } from '@/lib/recognition/segmentation';
import type { SkiaApi } from '@/lib/recognition/skiaResources';
import type { Recognizer } from '@/lib/services/recognizer';
import { yieldToEventLoop } from '@/lib/utilities/timers';

export type RecognizerRuntime = { Skia: SkiaApi; loadModel: ModelLoader };

/** Loads nothing until it is first used. */
export function createRecognizer({ Skia, loadModel }: RecognizerRuntime): Recognizer {
  const getSegmenter = createModelGetter(loadModel, 'segmenter');
  const getClassifier = createModelGetter(loadModel, 'classifier');
  const photoCache = createPhotoCache(Skia);

  return {
    async loadModels() {
      await getSegmenter();
      await getClassifier();
    },

    async cutOut(bytes) {
      const segmenter = await getSegmenter();
      return photoCache.runAndRetain(bytes, async (photo) => {
        const shape = photo.isUsable ? await findSubjectShape({ Skia, segmenter }, photo) : null;
        if (!shape) return null;

        await yieldToEventLoop();
        return {
          cutOutImage: await encodeCutOutImage(Skia, photo, shape),
          subjectBounds: shape.bounds,
          renderSubjectImage: () =>
            photoCache.runAndRelease(bytes, (reloadedPhoto) =>
              encodeSubjectImage(Skia, reloadedPhoto, shape),
            ),
        };
      });
    },

    async classify(bytes, subjectBounds) {
      const classifier = await getClassifier();
      return photoCache.runAndRelease(bytes, async (photo) =>
        photo.isUsable ? classifyPhoto({ Skia, classifier }, photo, subjectBounds) : [],
      );
    },

    // The language model is a bundled dictionary, so there is nothing to download.
    translate: async (nameEn) => findKoreanName(nameEn),
    hasLanguageModel: async () => true,
    downloadLanguageModel: async () => {},
  };
}

/** The getter loads the model once, and again after a rejection. */
function createModelGetter(loadModel: ModelLoader, name: ModelName): () => Promise<InferenceModel> {
  let modelPromise: Promise<InferenceModel> | null = null;
  return () => {
    modelPromise ??= loadModel(name).then(guardModel, (error: unknown) => {
      modelPromise = null;
      throw error;
    });
    return modelPromise;
  };
}
