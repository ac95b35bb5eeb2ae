import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import type { Option } from '../../../components/option';
import { PaymentDetailsFields } from '../../../components/salary/PaymentDetailsFields';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import type { PaymentFormControl, PaymentFormValues } from '../paymentForm';

const MODE_OPTIONS: readonly Option<PaymentFormValues['mode']>[] = [
  { value: 'full', label: 'Paid in full' },
  { value: 'part', label: 'Paid a part' },
  { value: 'later', label: 'Pay later' },
];

export function PaymentSection({ control }: { control: PaymentFormControl }): ReactElement {
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { value: details, onChange: setDetails } = useController({
    control,
    name: 'details',
  }).field;
  return (
    <>
      <SectionHeading title="Payment" />
      <Card>
        <SegmentedControl
          accessibilityLabel="Payment"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
        {mode === 'part' ? (
          <FormAmountField control={control} name="amount" label="Amount paid" autoFocus />
        ) : null}
        {mode === 'later' ? (
          <Text variant="bodySmall" color="muted">
            Record the payment on the saved record once you have paid.
          </Text>
        ) : (
          <PaymentDetailsFields value={details} onChange={setDetails} />
        )}
      </Card>
    </>
  );
}
