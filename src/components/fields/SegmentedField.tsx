import type { ReactElement } from 'react';

import type { Option, OptionValue } from '../option';
import { Field, type FieldProps } from './Field';
import { SegmentedControl } from './SegmentedControl';

interface SegmentedFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        accessibilityLabel={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
