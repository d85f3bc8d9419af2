import { FAKE_BANNER_AD } from '@/dev/fakes/bannerAd';
import type { FakeServices } from '@/dev/fakes/services';
import type { DevSettings } from '@/dev/settings';
import type { BannerAd } from '@/lib/services/ads';
import type { Candidate } from '@/lib/services/recognizer';

const BACKPACK_LABEL_ID = 414;
const GUITAR_LABEL_ID = 402;

function ThrowingBanner(): never {
  throw new Error("the dev setting banner is 'throws'");
}

const BANNER_ADS: Record<DevSettings['banner'], BannerAd | null> = {
  none: null,
  filled: FAKE_BANNER_AD,
  throws: { ...FAKE_BANNER_AD, View: ThrowingBanner },
};

const DISK_FAULTS = { works: null, full: 'diskFull', failsToWrite: 'crash' } as const;

function createCandidates({ labelId, confidence }: DevSettings): Candidate[] {
  if (confidence === 'high') return [{ labelId, confidence: 0.9 }];
  if (confidence === 'low') return [{ labelId, confidence: 0.2 }];
  return [
    { labelId, confidence: 0.55 },
    { labelId: BACKPACK_LABEL_ID, confidence: 0.25 },
    { labelId: GUITAR_LABEL_ID, confidence: 0.12 },
  ];
}

/** Copies the settings that take effect without a relaunch onto the fakes. */
export function applySettings(fakes: FakeServices, settings: DevSettings): void {
  fakes.camera.behavior = settings.cameraBehavior;
  fakes.camera.permission.status = settings.cameraPermission;
  fakes.camera.permission.promptResult = settings.promptResult;

  fakes.recognizer.behavior = settings.recognizerBehavior;
  fakes.recognizer.candidates = createCandidates(settings);

  fakes.location.behavior = settings.locationBehavior;
  fakes.location.permission.status = settings.locationPermission;
  fakes.location.permission.promptResult = settings.promptResult;

  fakes.ads.bannerAd = BANNER_ADS[settings.banner];
  fakes.ads.rewardedBehavior = settings.rewardedAd;
  fakes.network.type = settings.network;
  fakes.disk.fault = DISK_FAULTS[settings.disk];

  // A permission changes in the system settings, so the app reads it again on returning from there.
  fakes.system.emitForeground();
}
