/** Gaps and padding in dp. Card lists have a gutter of `lg`; headers and sheets have `xl`. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  tag: 8,
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 24,
  pill: 999,
} as const;

export const ICON_SIZE = { xs: 14, sm: 16, md: 20, lg: 24, xl: 28, illustration: 64 } as const;

export const BORDER_WIDTH = { thin: 1, thick: 1.5 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.5 } as const;

/** Values for the `boxShadow` style. */
export const SHADOW = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
} as const;

export const DURATION_MS = { short: 200, medium: 250, long: 800 } as const;

export const MIN_TOUCH_SIZE = 48;
/** Excludes the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 80;
export const ADD_BUTTON_SIZE = 56;
/** The space kept visible below a focused input, for its hint or error message. */
export const FOCUSED_FIELD_OFFSET = 48;
