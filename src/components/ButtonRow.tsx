import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '../constants/tokens';
import { TwoColumnRow } from './TwoColumnRow';

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <TwoColumnRow gap={SPACING.sm}>{children}</TwoColumnRow>;
}
