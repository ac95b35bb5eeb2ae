import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'accessibilityLabel' | 'hasError'>;

export function TextField({
  label,
  isOptional,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        hasError={Boolean(errorMessage)}
        {...inputProps}
      />
    </Field>
  );
}
