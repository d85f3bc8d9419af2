export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /** The phone's offset from UTC at `time`, positive east of Greenwich: 540 in Seoul. */
  getUtcOffsetMinutes: (time: number) => number;
};

export type HapticFeedback = 'tick' | 'impact' | 'success' | 'warning';

export type Haptics = {
  /** Never throws: a phone without a haptic engine does nothing. */
  play: (feedback: HapticFeedback) => void;
};

export type FlagName = 'onboardingDone' | 'cameraPromptShown' | 'locationPromptShown';

/** Flags that belong to this installation: neither reset nor restore changes them. */
export type FlagStore = {
  getFlag: (name: FlagName) => Promise<boolean>;
  setFlag: (name: FlagName) => Promise<void>;
};

export type SystemService = {
  appVersion: string;
  /** ISO 639-1 code of the phone's first language. */
  getLanguageCode: () => string | null;
  isOnWifi: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Routes Android's back button to `listener` instead of the navigator. Returns the unsubscribe function. */
  interceptBackButton: (listener: () => void) => () => void;
  hideSplashScreen: () => void;
};
