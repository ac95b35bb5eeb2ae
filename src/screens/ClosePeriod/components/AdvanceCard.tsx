import type { ReactElement, ReactNode } from 'react';

import { ADJUSTMENT_PRESENTATIONS } from '../../../components/adjustments/adjustmentPresentation';
import { DatedCard } from '../../../components/DatedCard';
import { Divider } from '../../../components/Divider';
import { FieldMessage } from '../../../components/fields/Field';
import { TextButtonRow } from '../../../components/TextButtonRow';
import type { Adjustment } from '../../../core/schema';

interface AdvanceCardProps {
  advance: Adjustment;
  value?: string;
  caption: string;
  errorMessage?: string;
  /** `TextButton` actions. */
  children: ReactNode;
}

export function AdvanceCard({
  advance,
  value,
  caption,
  errorMessage,
  children,
}: AdvanceCardProps): ReactElement {
  const { label, tone } = ADJUSTMENT_PRESENTATIONS.advance;
  return (
    <DatedCard
      date={advance.date}
      title={advance.reason || label}
      value={value}
      caption={caption}
      tone={tone}
    >
      <FieldMessage errorMessage={errorMessage} />
      <Divider />
      <TextButtonRow>{children}</TextButtonRow>
    </DatedCard>
  );
}
