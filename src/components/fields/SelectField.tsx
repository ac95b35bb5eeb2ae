import { type ReactElement, useState } from 'react';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import type { OptionValue } from '../option';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { OptionSheet, type SelectOption } from './OptionSheet';

interface SelectFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const selectedLabel = selectedOption?.label ?? 'Choose';
  return (
    <Field {...fieldProps}>
      <Pressable
        accessibilityLabel={`${fieldProps.label}: ${selectedLabel}`}
        onPress={() => setIsListOpen(true)}
        style={[styles.trigger, Boolean(fieldProps.errorMessage) && styles.invalidTrigger]}
      >
        {selectedOption?.dotColor ? <ColorDot color={selectedOption.dotColor} /> : null}
        <Text color={selectedOption ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Pressable>
      {isListOpen ? (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  invalidTrigger: { borderColor: colors.danger },
  value: { flex: 1 },
}));
