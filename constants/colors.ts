import type { Rarity } from '@/constants/game';

export const colors = {
  primary: '#CF3F66',
  primaryDark: '#A82E50',
  primaryLight: '#F08FA6',
  primaryTint: '#FCE9EC',
  primaryTintDark: '#EFCBD3',
  danger: '#B3261E',
  dangerDark: '#861C16',
  success: '#1F7A5C',
  successTint: '#DFF5EA',

  text: '#2D1F24',
  textSecondary: '#7A5F66',
  white: '#FFFFFF',
  transparent: 'transparent',

  page: '#FBF4F3',
  pageCircleRose: 'rgba(224,96,126,0.12)',
  pageCirclePeach: 'rgba(244,162,97,0.12)',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255,255,255,0.72)',
  border: 'rgba(120,60,72,0.09)',
  borderStrong: '#D9C3C9',
  track: '#F3E4E6',
  muted: '#CDBEC2',
  backdrop: 'rgba(23,15,26,0.55)',
  toast: 'rgba(45,31,36,0.94)',

  camera: '#0E0B0C',
  cameraOverlay: 'rgba(14,11,12,0.72)',
  scene: '#170F1A',
  sceneShadow: '#000000',
  onDarkSecondary: 'rgba(255,255,255,0.8)',
  onDarkTrack: 'rgba(255,255,255,0.28)',
  onDarkSurface: 'rgba(255,255,255,0.14)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  page: ['#FCE4E8', colors.page, '#FFF1E6'],
  summary: ['#C4345C', '#CB4158', '#D9535A', '#F4A261'],
  primary: [colors.primaryLight, colors.primary],
  scene: ['#2B1A2B', colors.scene],
  scanLine: ['rgba(240,143,166,0)', 'rgba(240,143,166,0.55)'],
} as const;

type RarityColors = {
  text: string;
  tint: string;
  glow: string;
  /** Gradient behind a cut-out. */
  tile: readonly [string, string];
  /** Gradient of the capsule's lower half. */
  capsule: readonly [string, string];
};

export const rarityColors: Record<Rarity, RarityColors> = {
  1: {
    text: '#5F6B7A',
    tint: '#EEF1F5',
    glow: '#AEB8C4',
    tile: ['#EEF1F5', '#DCE1E8'],
    capsule: ['#B9C3CF', '#76839A'],
  },
  2: {
    text: '#1F7A5C',
    tint: '#DFF5EA',
    glow: '#56C59A',
    tile: ['#DFF5EA', '#B6E7D2'],
    capsule: ['#62D0A5', '#1F8A66'],
  },
  3: {
    text: '#2563C9',
    tint: '#E0ECFF',
    glow: '#6AA5FF',
    tile: ['#E0ECFF', '#B5D1FF'],
    capsule: ['#6AA5FF', '#2563C9'],
  },
  4: {
    text: '#7A3FD0',
    tint: '#EFE4FF',
    glow: '#B184F5',
    tile: ['#EFE4FF', '#DAC3FB'],
    capsule: ['#B184F5', '#7A3FD0'],
  },
  5: {
    text: '#96600A',
    tint: '#FFF1C9',
    glow: '#F7BE3E',
    tile: ['#FFF1C9', '#FBDF96'],
    capsule: ['#FFD466', '#EE9A2B'],
  },
};

export const shadows = {
  card: '0 3px 10px rgba(184,67,95,0.07)',
  raised: '0 8px 18px rgba(184,67,95,0.22)',
  tabBar: '0 -4px 20px rgba(184,67,95,0.1)',
  capsule: '0 12px 18px rgba(45,31,36,0.18)',
} as const;
