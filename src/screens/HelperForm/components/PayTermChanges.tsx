import type { ReactElement } from 'react';

import { LabelValueRow } from '../../../components/LabelValueRow';
import { SummaryPanel } from '../../../components/SummaryPanel';
import { listPayTermDescriptions } from '../../../core/helpers/describePayTerms';
import type { PayTerms } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useServices } from '../../../hooks/useRuntime';

interface PayTermChangesProps {
  oldTerms: PayTerms;
  newTerms: PayTerms;
}

export function PayTermChanges({ oldTerms, newTerms }: PayTermChangesProps): ReactElement | null {
  const { locale } = useServices();
  const { currency } = useSettings();
  const oldDescriptions = listPayTermDescriptions(oldTerms, currency, locale);
  const changes = listPayTermDescriptions(newTerms, currency, locale)
    .map((description, index) => ({ ...description, oldValue: oldDescriptions[index]?.value }))
    .filter(({ value, oldValue }) => value !== oldValue);

  if (changes.length === 0) return null;
  return (
    <SummaryPanel>
      {changes.map(({ label, value, oldValue }) => (
        <LabelValueRow key={label} label={label} value={value} caption={`Before: ${oldValue}`} />
      ))}
    </SummaryPanel>
  );
}
