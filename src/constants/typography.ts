import type { TextStyle } from 'react-native';

/** For fixed titles only: the font lacks the rupee sign and non-Latin scripts. */
export const DISPLAY_FONT_FAMILY = 'Fredoka_500Medium';

export const MAX_FONT_SCALE = 2;
/** The font scale limit of text in a box that cannot grow, such as a calendar cell. */
export const FIXED_BOX_MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  figure: { fontSize: 42, fontWeight: '700', fontVariant: ['tabular-nums'] },
  display: { fontSize: 28, fontFamily: DISPLAY_FONT_FAMILY },
  headline: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '600' },
  bodyStrong: { fontSize: 16, fontWeight: '600', lineHeight: 22 },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 22 },
  label: { fontSize: 14, fontWeight: '600', lineHeight: 20 },
  bodySmall: { fontSize: 14, fontWeight: '400', lineHeight: 20 },
  captionStrong: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
  caption: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
  footnoteStrong: { fontSize: 12, fontWeight: '600', lineHeight: 16 },
  footnote: { fontSize: 12, fontWeight: '400', lineHeight: 16 },
  overline: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
