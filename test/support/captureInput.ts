import { SMALL_JPEG, SMALL_PNG, SMALL_WEBP } from '@/dev/fakes/images';
import { type CaptureInput, saveCapture, type SavedCapture } from '@/lib/captures/saveCapture';
import { createTimestamp } from '@/lib/dates/timestamps';
import { MUG_LABEL_ID } from '@/test/support/labelIds';
import type { TestAppServices } from '@/test/support/services';

/** Omitted fields describe a coffee mug with a cut-out, captured now, with no location. */
export function createCaptureInput(
  { clock }: TestAppServices,
  overrides?: Partial<CaptureInput>,
): CaptureInput {
  return {
    labelId: MUG_LABEL_ID,
    confidence: 0.9,
    photo: SMALL_JPEG,
    cutOut: {
      cutOutImage: SMALL_WEBP,
      subjectBounds: { x: 0, y: 0, width: 8, height: 8 },
      renderSubjectImage: async () => SMALL_PNG,
    },
    capturedAt: createTimestamp(clock),
    coordinates: null,
    retryUsed: false,
    ...overrides,
  };
}

export async function saveOrThrow(
  services: TestAppServices,
  overrides?: Partial<CaptureInput>,
): Promise<SavedCapture> {
  const result = await saveCapture(services, createCaptureInput(services, overrides));
  if (result.status !== 'saved') throw new Error(`status is '${result.status}', expected 'saved'`);
  return result;
}
