export const SAMPLE_NAMES = [
  'empty',
  'household',
  'manager',
  'extremes',
  'unreadable',
  'newer',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
