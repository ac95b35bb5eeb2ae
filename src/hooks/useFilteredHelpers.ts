import { useMemo } from 'react';

import type { Helper } from '../core/schema';
import { useHelper, useHelpers } from './useAppData';

/** Returns the helper with `helperId`, or every helper when it is undefined or was deleted. */
export function useFilteredHelpers(helperId: string | undefined): Helper[] {
  const helpers = useHelpers();
  const helper = useHelper(helperId);
  return useMemo(() => (helper ? [helper] : helpers), [helper, helpers]);
}
