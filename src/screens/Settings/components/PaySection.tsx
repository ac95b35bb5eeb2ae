import { useState, type ReactElement } from 'react';

import { useCurrencyPicker } from '../../../components/currency/useCurrencyPicker';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { joinLabels } from '../../../components/joinLabels';
import type { Option } from '../../../components/option';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsButtonRow, SettingsRow } from '../../../components/settings/SettingsRow';
import type { WeekStart } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useRuntime } from '../../../hooks/useRuntime';
import { updateSettings } from '../../../state/commands/settings';
import { EmployerNameSheet } from './EmployerNameSheet';

const WEEK_START_OPTIONS: Option<WeekStart>[] = [
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
];

export function PaySection(): ReactElement {
  const runtime = useRuntime();
  const { employerName, weekStart } = useSettings();
  const { selectedCurrency, openPicker, pickerOverlays } = useCurrencyPicker();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const { code, name, symbol } = selectedCurrency;
  return (
    <>
      <SectionHeading icon="wallet-outline" title="Pay" />
      <SettingsGroup>
        <SettingsButtonRow
          icon="cash-outline"
          title="Currency"
          subtitle={joinLabels([name, code, symbol !== code && symbol], ' · ')}
          onPress={openPicker}
        />
        <SettingsButtonRow
          icon="person-outline"
          title="Employer name"
          subtitle={employerName || 'Add your name to payslips'}
          onPress={() => setIsNameSheetOpen(true)}
        />
        <SettingsRow
          icon="calendar-outline"
          title="Week starts on"
          subtitle="For weekly pay and the calendar"
        >
          <SegmentedControl
            accessibilityLabel="Week starts on"
            options={WEEK_START_OPTIONS}
            value={weekStart}
            onChange={(value) => updateSettings(runtime, { weekStart: value })}
          />
        </SettingsRow>
      </SettingsGroup>
      {pickerOverlays}
      {isNameSheetOpen ? <EmployerNameSheet onClose={() => setIsNameSheetOpen(false)} /> : null}
    </>
  );
}
