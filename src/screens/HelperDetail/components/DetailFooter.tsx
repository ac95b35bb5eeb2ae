import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getPeriodRange } from '../../../core/dates/ranges';
import type { OpenReportItem } from '../../../core/reports/calculateReport';

interface DetailFooterProps {
  itemToClose: OpenReportItem | null;
  /** Null hides the button. */
  onAddAdjustment: (() => void) | null;
}

export function DetailFooter({ itemToClose, onAddAdjustment }: DetailFooterProps): ReactElement {
  const navigation = useNavigation();

  function openClosePeriod({ helper, breakdown }: OpenReportItem): void {
    navigation.navigate('ClosePeriod', { helperId: helper.id, period: getPeriodRange(breakdown) });
  }

  return (
    <ButtonRow>
      {onAddAdjustment ? (
        <Button label="Add adjustment" variant="secondary" onPress={onAddAdjustment} />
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
