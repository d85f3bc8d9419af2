import { createRecognizer } from '@/lib/recognition/createRecognizer';
import type { Recognizer } from '@/lib/services/recognizer';
import { loadBundledModel } from '@/scripts/support/nodeLiteRt';
import { loadSkia } from '@/scripts/support/nodeSkia';

export async function createNodeRecognizer(): Promise<Recognizer> {
  return createRecognizer({ Skia: await loadSkia(), loadModel: loadBundledModel });
}
