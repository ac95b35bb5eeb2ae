import { type ReactElement, useState } from 'react';

import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import type { HelperDay } from '../../core/attendance/attendanceEdits';
import { formatDate } from '../../core/dates/formatDate';
import type { AppError } from '../../core/errors';
import { describeStatusPay } from '../../core/messages/describeStatusPay';
import { ATTENDANCE_STATUSES } from '../../core/schema';
import { useCurrentDate, useHelper } from '../../hooks/useAppData';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { Button } from '../Button';
import { ChoiceGrid } from '../fields/ChoiceGrid';
import { DateRangeField } from '../fields/DateRangeField';
import { Field } from '../fields/Field';
import { SwitchRow } from '../fields/SwitchRow';
import { TextField } from '../fields/TextField';
import { BottomSheet } from '../overlays/BottomSheet';
import { type AttendanceDraft, useAttendanceDraft } from './useAttendanceDraft';
import { useUnlockPrompt } from './useUnlockPrompt';

interface AttendanceSheetProps extends HelperDay {
  onClose: () => void;
}

const STATUS_OPTIONS = [...ATTENDANCE_STATUSES, 'unmarked' as const].map((status) => ({
  value: status,
  ...STATUS_PRESENTATIONS[status],
}));

const ERROR_FIELDS: Partial<Record<AppError['code'], keyof AttendanceDraft>> = {
  invalidField: 'note',
  invalidDateRange: 'range',
  dateRangeTooLong: 'range',
};

export function AttendanceSheet({
  helperId,
  date,
  onClose,
}: AttendanceSheetProps): ReactElement | null {
  const helper = useHelper(helperId);
  const currentDate = useCurrentDate();
  const { getErrorMessage, showError } = useErrorMessages();
  const { draft, isDirty, updateDraft, saveDraft } = useAttendanceDraft({ helperId, date });
  const [errorMessages, setErrorMessages] = useState<{ note?: string; range?: string }>({});
  const promptUnlock = useUnlockPrompt();
  if (!helper) return null;
  const { startDate } = helper;

  function handleChange(changes: Partial<AttendanceDraft>): void {
    setErrorMessages({});
    updateDraft(changes);
  }

  async function handleSave(): Promise<void> {
    const firstDate = draft.range?.startDate ?? date;
    if (firstDate < startDate && draft.status !== 'unmarked') {
      const isMoved = await promptUnlock({
        code: 'beforeStartDate',
        helperId,
        date: firstDate,
        startDate,
      });
      if (!isMoved) return;
    }
    const result = await saveDraft();
    if (result.ok) return onClose();
    const field = ERROR_FIELDS[result.error.code];
    if (field) setErrorMessages({ [field]: getErrorMessage(result.error) });
    else showError(result.error);
  }

  const isClearingRange = draft.range !== null && draft.status === 'unmarked';
  return (
    <BottomSheet
      title={helper.name}
      subtitle={formatDate(date, 'full')}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          label={isClearingRange ? 'Clear these days' : 'Save'}
          variant={isClearingRange ? 'destructive' : 'primary'}
          onPress={handleSave}
        />
      }
    >
      <Field label="Status" hint={describeStatusPay(draft.status, helper, date)}>
        <ChoiceGrid
          accessibilityLabel="Status"
          options={STATUS_OPTIONS}
          value={draft.status}
          onChange={(status) => handleChange({ status })}
        />
      </Field>
      <SwitchRow
        label="Mark several days"
        value={draft.range !== null}
        onChange={(isEnabled) =>
          handleChange({ range: isEnabled ? { startDate: date, endDate: date } : null })
        }
      />
      {draft.range ? (
        <DateRangeField
          value={draft.range}
          onChange={(range) => handleChange({ range })}
          maxDate={currentDate}
          hint="Replaces what is marked. Weekly offs and closed days are skipped."
          errorMessage={errorMessages.range}
        />
      ) : null}
      <TextField
        label="Note"
        isOptional
        multiline
        placeholder="Came late, left early…"
        value={draft.note}
        onChangeText={(note) => handleChange({ note })}
        hint={draft.range ? `Saved on ${formatDate(date, 'dayMonth')} only.` : undefined}
        errorMessage={errorMessages.note}
      />
    </BottomSheet>
  );
}
