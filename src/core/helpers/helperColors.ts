import type { Helper } from '../schema';

export interface HelperColor {
  name: string;
  hex: string;
}

// Ordered so that the first few, which most households use, are the furthest apart in hue.
export const HELPER_COLORS = [
  { name: 'Blue', hex: '#2f7df6' },
  { name: 'Orange', hex: '#f2760c' },
  { name: 'Teal', hex: '#0d9b8a' },
  { name: 'Pink', hex: '#ec4899' },
  { name: 'Violet', hex: '#8b5cf6' },
  { name: 'Gold', hex: '#d6a100' },
  { name: 'Green', hex: '#2fa836' },
  { name: 'Red', hex: '#e5322d' },
  { name: 'Sky', hex: '#38b2f5' },
  { name: 'Brown', hex: '#96602f' },
  { name: 'Magenta', hex: '#cf2fd4' },
  { name: 'Lime', hex: '#8fba12' },
  { name: 'Indigo', hex: '#5352e0' },
  { name: 'Coral', hex: '#fa8578' },
  { name: 'Forest', hex: '#217a45' },
  { name: 'Lavender', hex: '#a59af7' },
  { name: 'Berry', hex: '#b8305f' },
  { name: 'Mint', hex: '#2cc497' },
  { name: 'Ocean', hex: '#17749c' },
  { name: 'Olive', hex: '#87861c' },
  { name: 'Orchid', hex: '#e581e0' },
  { name: 'Slate', hex: '#7c8ba1' },
  { name: 'Plum', hex: '#93479f' },
  { name: 'Clay', hex: '#b97a74' },
] as const satisfies readonly HelperColor[];

/** Returns the first colour that no active helper has, or the least used once all are taken. */
export function getNextColor(helpers: readonly Pick<Helper, 'color' | 'archived'>[]): string {
  const activeColors = helpers
    .filter((helper) => !helper.archived)
    .map((helper) => helper.color.toLowerCase());
  const countUses = ({ hex }: HelperColor): number =>
    activeColors.filter((color) => color === hex).length;

  return HELPER_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  ).hex;
}

/** Returns the active helpers other than `excludedHelperId`, keyed by lower-case colour. */
export function indexColorOwners(
  helpers: readonly Helper[],
  excludedHelperId: string,
): Map<string, Helper> {
  const otherHelpers = helpers.filter(({ id, archived }) => !archived && id !== excludedHelperId);
  return new Map(otherHelpers.map((helper) => [helper.color.toLowerCase(), helper]));
}

export function isPaletteFull(ownersByColor: ReadonlyMap<string, Helper>): boolean {
  return HELPER_COLORS.every(({ hex }) => ownersByColor.has(hex));
}
