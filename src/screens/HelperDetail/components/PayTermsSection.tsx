import { Fragment, type ReactElement, useState } from 'react';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import { TextButtonRow } from '../../../components/TextButtonRow';
import { formatDateRange } from '../../../core/dates/formatDate';
import { listPayTermsSpans } from '../../../core/helpers/payTerms';
import { PayTermsRow } from './PayTermsRow';
import { UndoPayTermsButton } from './UndoPayTermsButton';

export function PayTermsSection({ helper, ledger }: HelperLedger): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [latestSpan, ...earlierSpans] = listPayTermsSpans(helper).reverse();
  const [previousSpan] = earlierSpans;
  const visibleSpans = isExpanded ? earlierSpans : earlierSpans.slice(0, 1);

  return (
    <>
      <SectionHeading title="Pay terms" />
      <Card testID="pay-terms">
        {latestSpan ? <PayTermsRow {...latestSpan} /> : null}
        {latestSpan && previousSpan ? (
          <TextButtonRow>
            <UndoPayTermsButton
              helper={helper}
              ledger={ledger}
              previousTerms={previousSpan.terms}
              effectiveDate={latestSpan.startDate}
            />
          </TextButtonRow>
        ) : null}
        {visibleSpans.map((span) => (
          <Fragment key={span.startDate}>
            <Divider />
            <PayTermsRow {...span} />
          </Fragment>
        ))}
        {visibleSpans.length < earlierSpans.length ? (
          <TextButtonRow>
            <TextButton label="Show earlier terms" onPress={() => setIsExpanded(true)} />
          </TextButtonRow>
        ) : null}
        {helper.inactiveRanges.map((range) => (
          <Fragment key={range.startDate}>
            <Divider />
            <LabelValueRow label="Not employed" value={formatDateRange(range)} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
