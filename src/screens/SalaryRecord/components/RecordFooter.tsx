import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ShareSheet } from '../../../components/salary/ShareSheet';
import { getMonth } from '../../../core/dates/calendar';
import type { ClosedReportItem } from '../../../core/reports/calculateReport';
import { useReopenPrompt } from '../../../hooks/useReopenPrompt';

export function RecordFooter({ item }: { item: ClosedReportItem }): ReactElement {
  const navigation = useNavigation();
  const promptReopen = useReopenPrompt();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { helperId, periodStart } = item.breakdown;

  async function handleReopen(): Promise<void> {
    const purpose = 'correct its days or amounts';
    if (!(await promptReopen({ helperId, date: periodStart, purpose }))) return;
    // popTo replaces this screen when the stack holds no Helper Detail.
    navigation.dispatch(
      StackActions.popTo('HelperDetail', { helperId, month: getMonth(periodStart) }),
    );
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Reopen"
          icon="lock-open-outline"
          variant="secondary"
          onPress={handleReopen}
        />
        <Button label="Share" icon="share-outline" onPress={() => setIsShareSheetOpen(true)} />
      </ButtonRow>
      {isShareSheetOpen ? (
        <ShareSheet sources={[item]} onClose={() => setIsShareSheetOpen(false)} />
      ) : null}
    </>
  );
}
