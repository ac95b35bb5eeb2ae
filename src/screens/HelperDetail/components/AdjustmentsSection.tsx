import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { AdjustmentCard } from '../../../components/adjustments/AdjustmentCard';
import type { AdjustmentEditor } from '../../../components/adjustments/useAdjustmentEditor';
import { Button } from '../../../components/Button';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import { TextButtonRow } from '../../../components/TextButtonRow';
import { listAdjustmentsOpenFirst } from '../../../core/ledger/ledgerLists';
import { SectionHint } from './SectionHint';

const MAX_VISIBLE_COUNT = 4;

export function AdjustmentsSection({
  helper,
  ledger,
  editor,
}: HelperLedger & { editor: AdjustmentEditor }): ReactElement {
  const navigation = useNavigation();
  const adjustments = useMemo(() => listAdjustmentsOpenFirst(ledger), [ledger]);

  return (
    <>
      <SectionHeading
        title="Advances and adjustments"
        trailing={
          <TextButtonRow>
            <TextButton
              label="Add"
              accessibilityLabel="Add an advance, bonus or deduction"
              icon="add"
              onPress={editor.openEmptyForm}
            />
          </TextButtonRow>
        }
      />
      {adjustments.length === 0 ? (
        <SectionHint text="Tap Add to record an advance, a bonus or a deduction." />
      ) : null}
      {adjustments.slice(0, MAX_VISIBLE_COUNT).map((adjustment) => (
        <AdjustmentCard
          key={adjustment.id}
          adjustment={adjustment}
          helper={helper}
          onPress={editor.openStatement}
        />
      ))}
      {adjustments.length > MAX_VISIBLE_COUNT ? (
        <Button
          label={`All ${adjustments.length} adjustments`}
          variant="dashed"
          onPress={() => navigation.navigate('Adjustments', { helperId: helper.id })}
        />
      ) : null}
    </>
  );
}
