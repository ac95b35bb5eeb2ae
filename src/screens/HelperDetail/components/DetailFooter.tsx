import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getPeriodRange } from '../../../core/dates/ranges';
import type { OpenReportItem } from '../../../core/reports/calculateReport';

interface DetailFooterProps {
  itemToClose: OpenReportItem | null;
  /** Null hides the button. */
  onAddAdvance: (() => void) | null;
}

export function DetailFooter({ itemToClose, onAddAdvance }: DetailFooterProps): ReactElement {
  const navigation = useNavigation();

  function openClosePeriod({ helper, breakdown }: OpenReportItem): void {
    navigation.navigate('ClosePeriod', { helperId: helper.id, period: getPeriodRange(breakdown) });
  }

  return (
    <ButtonRow>
      {onAddAdvance ? (
        <Button label="Add advance" variant="secondary" onPress={onAddAdvance} />
      ) : null}
      {itemToClose ? (
        <Button
          label={itemToClose.breakdown.isFinalSettlement ? 'Final settlement' : 'Close period'}
          onPress={() => openClosePeriod(itemToClose)}
        />
      ) : null}
    </ButtonRow>
  );
}
