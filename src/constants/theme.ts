export const colors = {
  page: '#191E27',
  panel: '#2A2F3B',
  inset: '#232A34',
  hairline: 'rgba(201, 223, 255, 0.15)',
  text: '#F5F5F7',
  quiet: '#A6A6B0',
  accent: '#66A3FF',
  accentWash: 'rgba(102, 163, 255, 0.14)',
  accentOutline: 'rgba(102, 163, 255, 0.32)',
  // The accent itself is under 4.5:1 on its own wash over a panel.
  onWash: '#9CC4FF',
  onAccent: '#0D1521',
  amber: '#F0C065',
  amberWash: 'rgba(240, 192, 101, 0.12)',
  danger: '#FF6369',
  dangerWash: 'rgba(255, 99, 105, 0.1)',
  dock: 'rgba(35, 42, 52, 0.88)',
  toast: '#0D1118',
  scrim: 'rgba(8, 10, 14, 0.72)',
  pageClear: 'rgba(25, 30, 39, 0)',
} as const;

export type Tone = 'text' | 'quiet' | 'accent' | 'onWash' | 'onAccent' | 'amber' | 'danger';

export const accentGradient = ['#77AEFF', '#3D8BFF'] as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const corner = { tile: 12, row: 16, panel: 20, hero: 24, dock: 28, pill: 999 } as const;

export const size = { touch: 44, row: 48, field: 46, dock: 60, pill: 48, content: 800 } as const;

export const fonts = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  heavy: 'Manrope_800ExtraBold',
} as const;

export const pressSpring = { damping: 20, mass: 0.4, stiffness: 400 } as const;

export const sheetSpring = { damping: 26, mass: 0.8, stiffness: 280 } as const;

export const floatShadow = '0 8px 24px rgba(0, 0, 0, 0.35)';
