import type { ComponentType, ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import type { HelperTextFieldName } from '../../../core/helpers/helperForm';
import type { ControlProps } from '../hooks/useHelperForm';

interface ControlledTextFieldProps
  extends ControlProps, Omit<TextFieldProps, 'value' | 'onChangeText'> {
  name: HelperTextFieldName;
  component?: ComponentType<TextFieldProps>;
}

export function ControlledTextField({
  control,
  name,
  component: FieldComponent = TextField,
  ...fieldProps
}: ControlledTextFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <FieldComponent
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
