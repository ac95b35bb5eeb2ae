import { groupBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import type { Helper } from '../schema';
import { getSearchKey } from '../text';

interface LocationGroup {
  /** The location's search key; empty for helpers without a location. */
  key: string;
  /** The spelling of the group's first helper. */
  location: string | null;
  helpers: Helper[];
}

// Constructing a collator is slow on Android, so one instance serves every comparison.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function sortHelpersByName(helpers: readonly Helper[]): Helper[] {
  return [...helpers].sort((left, right) => collator.compare(left.name, right.name));
}

export function listActiveHelpers(helpers: readonly Helper[]): Helper[] {
  return helpers.filter((helper) => !helper.archived);
}

/** Matches every word of `query` against the name, category and location. */
export function searchHelpers(helpers: readonly Helper[], query: string): Helper[] {
  const words = getSearchKey(query).split(' ');
  return helpers.filter(({ name, category, location }) => {
    const searchKey = getSearchKey(`${name} ${category} ${location ?? ''}`);
    return words.every((word) => searchKey.includes(word));
  });
}

/** Returns the groups in alphabetical order, with the helpers without a location last. */
export function groupHelpersByLocation(helpers: readonly Helper[]): LocationGroup[] {
  const groups = groupBy(helpers, (helper) => getSearchKey(helper.location ?? ''));
  return Array.from(groups, ([key, members]) => ({
    key,
    location: members[0]?.location || null,
    helpers: members,
  })).sort(
    (left, right) =>
      Number(left.key === '') - Number(right.key === '') || collator.compare(left.key, right.key),
  );
}

/** Returns `helpers` keyed by id. Memoised, because every tap and every row looks a helper up. */
export const indexHelpers = memoizeByIdentity(
  (helpers: readonly Helper[]): ReadonlyMap<string, Helper> =>
    new Map(helpers.map((helper) => [helper.id, helper])),
);
