/**
 * Each tone has three steps: the base colour for text and fills, `Tint` for pills and `Wash` for
 * large surfaces. Text tokens reach a contrast of 4.5:1 on their surfaces; `Graphic` tokens do not,
 * and must never colour text.
 */
export const lightColors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  divider: '#EEF2F6',
  track: '#E6EBF2',
  thumb: '#FFFFFF',
  scrim: '#020617',

  text: '#1E293B',
  textSecondary: '#5F6F86',
  onFill: '#FFFFFF',

  primary: '#0F766E',
  primaryTint: '#CCFBF1',
  primaryWash: '#F0FDFA',
  primaryGraphic: '#0D9488',
  neutral: '#475569',
  neutralTint: '#E6EBF2',
  neutralWash: '#F8FAFC',
  neutralGraphic: '#94A3B8',
  success: '#047857',
  successTint: '#D1FAE5',
  successWash: '#ECFDF5',
  successGraphic: '#10B981',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningWash: '#FFFBEB',
  warningGraphic: '#D97706',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  dangerWash: '#FEF2F2',
  dangerGraphic: '#DC2626',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
  violetWash: '#F5F3FF',
  violetGraphic: '#7C3AED',
  blue: '#2563EB',
  blueTint: '#EBF3FF',
  blueWash: '#F3F8FF',
  blueGraphic: '#3B82F6',
  rose: '#BE123C',
  roseTint: '#FFE4E6',
  roseWash: '#FFF1F2',
  roseGraphic: '#F43F5E',
  orange: '#C2410C',
  orangeTint: '#FFEDD5',
  orangeWash: '#FFF7ED',
  orangeGraphic: '#FDBA74',

  hero: '#0F766E',
  heroInset: '#21827A',
  heroGraphic: '#3B918B',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E6FFFA',

  court: '#0F857B',
  courtLine: '#7CC4BD',
  courtNet: '#FFFFFF',
  selection: '#FBBF24',
  teamA: '#0F766E',
  teamAGraphic: '#0D9488',
  teamB: '#C2410C',
  teamBGraphic: '#FDBA74',

  sunday: '#C81E1E',
  saturday: '#2563EB',

  chartLine: '#0D9488',
  chartArea: '#DDF5F1',
  chartGrid: '#E2E8F0',

  gold: '#FBBF24',
  silver: '#CBD5E1',
  bronze: '#E0975C',

  medalTeal: '#0D9488',
  medalAmber: '#F59E0B',
  medalViolet: '#7C3AED',
  medalBlue: '#2563EB',
  medalRose: '#E11D48',
  medalGreen: '#059669',
  medalOrange: '#EA580C',
  medalLocked: '#CBD5E1',
  onMedal: '#FFFFFF',

  // Scanners need dark modules on a light ground in both themes.
  qrForeground: '#0F172A',
  qrBackground: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type Tone =
  | 'primary'
  | 'neutral'
  | 'success'
  | 'warning'
  | 'danger'
  | 'violet'
  | 'blue'
  | 'rose'
  | 'orange';

export const darkColors: Colors = {
  ...lightColors,
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  border: '#334155',
  borderStrong: '#475569',
  divider: '#2A374B',
  track: '#334155',
  thumb: '#F8FAFC',

  text: '#F8FAFC',
  textSecondary: '#A8B5C7',
  onFill: '#0F172A',

  primary: '#2DD4BF',
  primaryTint: '#134E48',
  primaryWash: '#0D3D38',
  primaryGraphic: '#14B8A6',
  neutral: '#CBD5E1',
  neutralTint: '#334155',
  neutralWash: '#273449',
  neutralGraphic: '#64748B',
  success: '#34D399',
  successTint: '#064E3B',
  successWash: '#123B37',
  warning: '#FBBF24',
  warningTint: '#451A03',
  warningWash: '#382D24',
  warningGraphic: '#F59E0B',
  danger: '#FCA5A5',
  dangerTint: '#450A0A',
  dangerWash: '#3B2330',
  dangerGraphic: '#F87171',
  violet: '#C4B5FD',
  violetTint: '#2E1065',
  violetWash: '#2A2552',
  violetGraphic: '#A78BFA',
  blue: '#60A5FA',
  blueTint: '#172554',
  blueWash: '#1B2C4D',
  rose: '#FB7185',
  roseTint: '#4C0519',
  roseWash: '#392136',
  orange: '#FB923C',
  orangeTint: '#431407',
  orangeWash: '#382726',
  orangeGraphic: '#F97316',

  hero: '#115E59',
  heroInset: '#1F716B',
  heroGraphic: '#2B7C76',

  court: '#11655F',
  courtLine: '#4A9A93',
  courtNet: '#CCFBF1',
  teamA: '#2DD4BF',
  teamAGraphic: '#14B8A6',
  teamB: '#FB923C',
  teamBGraphic: '#F97316',

  sunday: '#FCA5A5',
  saturday: '#7DB6FB',

  chartLine: '#2DD4BF',
  chartArea: '#1B4550',
  chartGrid: '#334155',

  medalLocked: '#475569',
};
