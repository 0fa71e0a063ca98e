// Plain data: the server's build also makes the office's style sheet from it.

export const colors = {
  page: '#08090C',
  card: '#13151B',
  raised: '#1C1F28',
  sunken: '#0E1015',
  /** The page at no opacity, for gradients that fade into it. */
  clear: 'rgba(8,9,12,0)',
  /** Behind sheets and dialogs, and under controls that lie on a photo. */
  scrim: 'rgba(4,5,8,0.72)',
  hairline: 'rgba(255,255,255,0.06)',
  hairlineStrong: 'rgba(255,255,255,0.14)',
  text: '#F6F7FB',
  textSecondary: 'rgba(246,247,251,0.62)',
  /** The faintest text that keeps 4.5:1 on every surface. */
  textHint: 'rgba(246,247,251,0.52)',
  accent: '#4DA3FF',
  accentDeep: '#1C5FC4',
  accentTint: 'rgba(77,163,255,0.15)',
  accentEdge: 'rgba(77,163,255,0.4)',
  onAccent: '#04101F',
  green: '#67E8B6',
  greenTint: 'rgba(103,232,182,0.15)',
  amber: '#F2BD98',
  amberTint: 'rgba(242,189,152,0.15)',
  red: '#FF7A8E',
  redTint: 'rgba(255,122,142,0.15)',
  neutralTint: 'rgba(246,247,251,0.08)',
} as const;

/** A meaning's ink and the tint that it sits on. */
export const tones = {
  accent: { ink: colors.accent, tint: colors.accentTint },
  green: { ink: colors.green, tint: colors.greenTint },
  amber: { ink: colors.amber, tint: colors.amberTint },
  red: { ink: colors.red, tint: colors.redTint },
  neutral: { ink: colors.textSecondary, tint: colors.neutralTint },
} as const;

export type Tone = keyof typeof tones;

// One family per weight, named after its file, which is how Android finds a
// font. Never combine these with `fontWeight`.
export const fonts = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const typography = {
  headline: face(fonts.extraBold, 30, 36, -0.9),
  section: face(fonts.extraBold, 22, 28, -0.5),
  title: face(fonts.bold, 16, 22, -0.2),
  body: face(fonts.regular, 15, 22),
  bodyStrong: face(fonts.semiBold, 15, 22),
  input: face(fonts.medium, 16, 22),
  label: face(fonts.bold, 13, 18),
  caption: face(fonts.medium, 13, 18),
  kicker: { ...face(fonts.bold, 12, 16, 1.3), textTransform: 'uppercase' },
  micro: face(fonts.bold, 11, 14, 0.1),
  figure: face(fonts.monoBold, 28, 34, -1),
  price: face(fonts.monoBold, 18, 24, -0.4),
  mono: face(fonts.mono, 14, 20),
  monoSmall: face(fonts.mono, 12, 16),
} as const;

export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  lg: 16,
  gutter: 18,
  section: 24,
  xl: 32,
} as const;

export const radii = {
  small: 8,
  input: 12,
  row: 16,
  sheet: 20,
  tile: 22,
  hero: 24,
  pill: 999,
} as const;

export const sizes = {
  hairline: 1,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  badge: 22,
  chip: 32,
  banner: 34,
  iconDisc: 36,
  touch: 44,
  control: 48,
  button: 52,
  header: 56,
  dock: 64,
  dockAction: 60,
  dockWidth: 480,
  emblem: 64,
  photoTile: 120,
  rowPhoto: 124,
  figureTile: 134,
  chart: 190,
  handleWidth: 36,
  handleHeight: 4,
  narrowPhone: 360,
  dialogWidth: 400,
  listPane: 400,
  readableWidth: 640,
  pageWidth: 1120,
  /** From this width up, list and detail stand side by side. */
  tablet: 768,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

export const shadows = {
  floating: '0 12px 32px rgba(0,0,0,0.6)',
  glow: '0 6px 22px rgba(77,163,255,0.4)',
} as const;
