import { useMemo, useState } from 'react';

import type { Option } from '../components/option';
import { groupHelpersByLocation } from '../core/helpers/helperLists';
import type { Helper } from '../core/schema';

export interface LocationChips {
  options: Option<string | null>[];
  value: string | null;
  onChange: (locationKey: string | null) => void;
}

interface LocationFilter {
  filteredHelpers: readonly Helper[];
  /** Null when all helpers share one location. */
  locationChips: LocationChips | null;
}

/** `helpers` must be memoised. A selected location that no longer exists counts as no filter. */
export function useLocationFilter(helpers: readonly Helper[]): LocationFilter {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const groups = useMemo(() => groupHelpersByLocation(helpers), [helpers]);
  if (groups.length < 2) return { filteredHelpers: helpers, locationChips: null };

  const selectedGroup = groups.find((group) => group.key === selectedKey);
  const options = [
    { value: null, label: 'All locations' },
    ...groups.map((group) => ({ value: group.key, label: group.location ?? 'No location' })),
  ];
  return {
    filteredHelpers: selectedGroup?.helpers ?? helpers,
    locationChips: { options, value: selectedGroup?.key ?? null, onChange: setSelectedKey },
  };
}
