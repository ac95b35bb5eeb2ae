import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AmountField } from './AmountField';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

type FormAmountFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'component'
> &
  Pick<ComponentProps<typeof AmountField>, 'currency'>;

/** An `AmountField` that is bound to a react-hook-form field. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormAmountFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField {...props} component={AmountField} />;
}
