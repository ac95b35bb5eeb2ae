import type { ReactElement } from 'react';

import { LoadFallback } from '../../components/LoadFallback';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { describeHelpers } from '../../core/payslip/coverage';
import { useFilteredHelpers } from '../../hooks/useFilteredHelpers';
import type { RootStackScreenProps } from '../../navigation/routes';
import { SavedRecordList } from './components/SavedRecordList';
import { useSavedRecords } from './useSavedRecords';

export function SavedRecordsScreen({ route }: RootStackScreenProps<'SavedRecords'>): ReactElement {
  const helpers = useFilteredHelpers(route.params.helperId);
  const savedRecords = useSavedRecords(helpers);
  const hasSeveralHelpers = helpers.length > 1;
  return (
    <Screen>
      <StackHeader
        title="Saved records"
        subtitle={hasSeveralHelpers ? 'All helpers' : describeHelpers(helpers)}
      />
      {savedRecords.value ? (
        <SavedRecordList items={savedRecords.value} showsHelperNames={hasSeveralHelpers} />
      ) : (
        <LoadFallback loadState={savedRecords} />
      )}
    </Screen>
  );
}
