import { type CaptureSeed, seedCaptures, type SeedServices } from '@/dev/demo/seedCaptures';
import type { Capture } from '@/lib/captures/capture';

export { seedCaptures };

export async function seedCapture(services: SeedServices, seed: CaptureSeed = {}): Promise<Capture> {
  const [capture] = await seedCaptures(services, [seed]);
  if (!capture) throw new Error('seedCaptures returned no capture');
  return capture;
}

export function repeatSeed(captureCount: number, seed: CaptureSeed = {}): CaptureSeed[] {
  return Array.from({ length: captureCount }, () => seed);
}
