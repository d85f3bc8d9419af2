import { createFakeNetwork } from '@/dev/fakes/network';
import type {
  Clock,
  FlagName,
  FlagStore,
  HapticFeedback,
  Haptics,
  SystemService,
} from '@/lib/services/device';

export type FakeClock = Clock & { time: number; utcOffsetMinutes: number };

/** Returns noon on 2027-01-10 in Seoul until `time` is assigned. */
export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    time: Date.parse('2027-01-10T12:00:00+09:00'),
    utcOffsetMinutes: 540,
    getTime: () => clock.time,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
  };
  return clock;
}

export type MemoryFlagStore = FlagStore & { flags: Set<FlagName> };

export function createMemoryFlagStore(): MemoryFlagStore {
  const flags = new Set<FlagName>();
  return {
    flags,
    getFlag: async (name) => flags.has(name),
    async setFlag(name) {
      flags.add(name);
    },
  };
}

export type FakeHaptics = Haptics & { playedFeedback: HapticFeedback[] };

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback) => playedFeedback.push(feedback) };
}

export type FakeSystem = SystemService & {
  languageCode: string | null;
  openSettingsCount: number;
  isSplashScreenVisible: boolean;
  /** Notifies the listeners that the app has returned to the foreground. */
  emitForeground: () => void;
  /** Calls the newest back button listener. Returns false when there is none, so the navigator would go back. */
  pressBackButton: () => boolean;
};

export function createFakeSystem(network = createFakeNetwork()): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const backButtonListeners = new Set<() => void>();

  const system: FakeSystem = {
    appVersion: '1.0.0',
    languageCode: 'en',
    openSettingsCount: 0,
    isSplashScreenVisible: true,
    getLanguageCode: () => system.languageCode,
    isOnWifi: async () => network.type === 'wifi',
    async openSettings() {
      system.openSettingsCount += 1;
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    interceptBackButton(listener) {
      backButtonListeners.add(listener);
      return () => backButtonListeners.delete(listener);
    },
    pressBackButton() {
      const listener = [...backButtonListeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
  };
  return system;
}
