/** A colour that carries meaning. Each has a text colour and a tint to put behind it. */
export const TONES = [
  'primary',
  'secondary',
  'accent',
  'success',
  'warning',
  'danger',
  'muted',
] as const;

export type Tone = (typeof TONES)[number];
export type ForegroundColor = Tone | 'text' | 'onPrimary';
export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

export interface Palette extends Record<ForegroundColor, HexColor> {
  background: HexColor;
  surface: HexColor;
  /** Decoration only: rules and tracks. Its contrast is too low for a control's edge. */
  border: HexColor;
  /** A control's edge, at 3:1 against `background` and `surface`. */
  outline: HexColor;
  scrim: HexColor;
  tints: Record<Tone, HexColor>;
}

/** Hexadecimal alpha channels: 0%, 8%, 19%, 33% and 67%. */
const ALPHA_CHANNELS = {
  transparent: '00',
  tint: '14',
  subtle: '30',
  medium: '55',
  strong: 'aa',
} as const;

/** `color` must have the form `#rrggbb`. */
export function applyAlpha(color: string, alpha: keyof typeof ALPHA_CHANNELS): HexColor {
  return `#${color.slice(1)}${ALPHA_CHANNELS[alpha]}`;
}

const LIGHT_PALETTE: Palette = {
  background: '#f8f5f2',
  surface: '#ffffff',
  border: '#e2e2e2',
  outline: '#8e8e8e',
  scrim: '#00000080',
  text: '#3d405b',
  onPrimary: '#ffffff',
  primary: '#3a64c9',
  secondary: '#7358bc',
  accent: '#ae4c01',
  success: '#027853',
  warning: '#8b6200',
  danger: '#b24549',
  muted: '#5f6a7e',
  // The text colours above are dark enough for 4.5:1, so the tints use lighter shades of each hue.
  tints: {
    // Opaque, because a translucent blue turns grey on the warm background.
    primary: '#f2f6fe',
    secondary: applyAlpha('#8a70d6', 'tint'),
    accent: applyAlpha('#f97316', 'tint'),
    success: applyAlpha('#34d399', 'tint'),
    warning: applyAlpha('#f4b740', 'tint'),
    danger: applyAlpha('#e57373', 'tint'),
    muted: applyAlpha('#8d99ae', 'tint'),
  },
};

const DARK_PALETTE: Palette = {
  background: '#0f1117',
  surface: '#181b24',
  border: '#2a2d36',
  outline: '#636670',
  scrim: '#000000b3',
  text: '#f8f9fa',
  onPrimary: '#0f1117',
  primary: '#6ea8fe',
  secondary: '#a58cff',
  accent: '#ff8b3d',
  success: '#3ddc97',
  warning: '#f4c04e',
  danger: '#ef5350',
  muted: '#b0b7c3',
  tints: {
    primary: applyAlpha('#6ea8fe', 'tint'),
    secondary: applyAlpha('#a58cff', 'tint'),
    accent: applyAlpha('#ff8b3d', 'tint'),
    success: applyAlpha('#3ddc97', 'tint'),
    warning: applyAlpha('#f4c04e', 'tint'),
    danger: applyAlpha('#ef5350', 'tint'),
    muted: applyAlpha('#b0b7c3', 'tint'),
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
