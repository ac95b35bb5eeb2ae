import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import type { Option, OptionValue } from '../option';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'Choose';
  return (
    <PickerField
      {...fieldProps}
      valueText={selectedLabel}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    >
      <Text numberOfLines={1} style={styles.value}>
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" color="muted" />
    </PickerField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
