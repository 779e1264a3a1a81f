export const colors = {
  background: '#050505',
  surface: '#15161B',
  surfaceRaised: '#22242B',
  divider: '#2C2F35',
  inputBorder: '#6A6D78',
  text: '#FFFFFF',
  textSecondary: '#B4B6BE',
  /** For text on white and on medal colours. */
  textInverse: '#050505',
  /** For fills only: as text it lacks contrast. */
  accent: '#C91D24',
  accentText: '#FF8A8E',
  accentSurface: '#2A0F12',
  accentBorder: '#7A1216',
  warning: '#FFB84D',
  warningSurface: '#2B1F0A',
  warningBorder: '#6B4E12',
  success: '#5EDB9A',
  gold: '#F1C65B',
  silver: '#C9CED8',
  bronze: '#E0A072',
  redSide: '#A8141B',
  blueSide: '#1449B8',
  /** Lighter than `blueSide`, which is too dark for a thin line on a card. */
  blueStripe: '#3574F0',
  /** Darkens a key on either side's panel. */
  sideKey: 'rgba(0, 0, 0, 0.34)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  pressed: 'rgba(255, 255, 255, 0.16)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {field: 14, button: 16, card: 18, sheet: 24, pill: 999} as const;
export const sizes = {target: 48, button: 54, icon: 24, smallIcon: 16} as const;
export const opacities = {disabled: 0.45} as const;

export const MOTION_DURATION_MS = 250;

const MEDAL_COLORS: Record<number, ColorName> = {1: 'gold', 2: 'silver', 3: 'bronze'};

export function getMedalColor(place: number): ColorName | undefined {
  return MEDAL_COLORS[place];
}
