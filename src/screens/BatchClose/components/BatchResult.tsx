import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ShareSheet } from '../../../components/salary/ShareSheet';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { getLoadedValue } from '../../../core/appData';
import { indexHelpers } from '../../../core/helpers/helperLists';
import { createClosedItem } from '../../../core/reports/calculateReport';
import { useAppData } from '../../../hooks/useAppData';
import type { CloseOutcome } from '../../../state/commands/closing';
import { ClosedTotals } from './ClosedTotals';
import { FailureBanners } from './FailureBanners';

interface BatchResultProps {
  outcome: CloseOutcome;
  onRetry: () => void;
}

export function BatchResult({ outcome, onRetry }: BatchResultProps): ReactElement {
  const navigation = useNavigation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const helpersById = useAppData((data) => indexHelpers(data.helpers));
  const ledgers = useAppData((data) => data.ledgers);
  const items = outcome.salaryRecords.map((record) =>
    createClosedItem(
      getLoadedValue(helpersById, record.helperId),
      getLoadedValue(ledgers, record.helperId),
      record,
    ),
  );
  const hasFailures = outcome.failures.length > 0;

  const footer = (
    <>
      {hasFailures ? <Button label="Try again" icon="refresh" onPress={onRetry} /> : null}
      <ButtonRow>
        <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
        {items.length > 0 ? (
          <Button
            label="Share payslips"
            variant={hasFailures ? 'secondary' : 'primary'}
            onPress={() => setIsShareSheetOpen(true)}
          />
        ) : null}
      </ButtonRow>
    </>
  );

  return (
    <ScreenScrollView footer={footer}>
      <FailureBanners failures={outcome.failures} />
      {items.length > 0 ? <ClosedTotals items={items} /> : null}
      {isShareSheetOpen ? (
        <ShareSheet sources={items} onClose={() => setIsShareSheetOpen(false)} />
      ) : null}
    </ScreenScrollView>
  );
}
