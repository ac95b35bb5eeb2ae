import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { CurrencyField } from '../../../components/currency/CurrencyField';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { FormDateField } from '../../../components/fields/FormDateField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { SegmentedField } from '../../../components/fields/SegmentedField';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatDate } from '../../../core/dates/formatDate';
import { PAY_TYPE_LABELS, PAY_TYPE_UNITS } from '../../../core/helpers/describePayTerms';
import { listPayTermsSpans } from '../../../core/helpers/payTerms';
import { type Helper, PAY_TYPES } from '../../../core/schema';
import { useAppData, useCurrentDate } from '../../../hooks/useAppData';
import type { HelperFormControlProps } from '../useHelperForm';
import { FormSection } from './FormSection';
import { SundayPayFields } from './SundayPayFields';
import { WeeklyOffField } from './WeeklyOffField';

const PAY_TYPE_OPTIONS = PAY_TYPES.map((value) => ({ value, label: PAY_TYPE_LABELS[value] }));

export function PaySection({
  control,
  helper,
}: HelperFormControlProps & { helper: Helper | undefined }): ReactElement {
  const { value: payType, onChange: changePayType } = useController({
    control,
    name: 'payType',
  }).field;
  const isFirstHelper = useAppData((data) => data.helpers.length === 0);

  return (
    <FormSection>
      <SectionHeading title="Pay" icon="wallet-outline" />
      {helper ? <ScheduledTermsBanner helper={helper} /> : null}
      <SegmentedField
        label="Pay type"
        options={PAY_TYPE_OPTIONS}
        value={payType}
        onChange={changePayType}
      />
      <FormAmountField
        control={control}
        name="rate"
        label={`Rate per ${PAY_TYPE_UNITS[payType]}`}
      />
      {isFirstHelper ? <CurrencyField /> : null}
      <FormDateField
        control={control}
        name="startDate"
        label="Start date"
        hint="Attendance and pay count from this day."
      />
      <WeeklyOffField control={control} />
      {payType === 'daily' ? null : (
        <FormTextField
          control={control}
          name="paidLeavePerMonth"
          label="Paid leave days per month"
          hint="Leave beyond this is unpaid."
          placeholder="0"
          keyboardType="number-pad"
        />
      )}
      <SundayPayFields control={control} />
    </FormSection>
  );
}

/** The form edits the newest terms, which are not today's while a change is scheduled. */
function ScheduledTermsBanner({ helper }: { helper: Helper }): ReactElement | null {
  const currentDate = useCurrentDate();
  // The first span holds the initial terms, and each later one a change.
  const newestChange = listPayTermsSpans(helper).slice(1).at(-1);
  if (!newestChange || newestChange.startDate <= currentDate) return null;
  return (
    <Banner
      message={`This pay applies from ${formatDate(newestChange.startDate)}. Until then the earlier pay applies.`}
    />
  );
}
