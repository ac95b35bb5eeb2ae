import { type ReactElement, useState } from 'react';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/tokens';
import { formatDate } from '../../core/dates/formatDate';
import type { IsoDate } from '../../core/schema';
import { createStyleHook } from '../../hooks/createStyleHook';
import { DatePickerSheet } from '../calendar/DatePickerSheet';
import type { DateLimits } from '../calendar/dateLimits';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps, DateLimits {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(value);
  return (
    <Field {...fieldProps}>
      <Pressable
        accessibilityLabel={`${fieldProps.label}: ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.trigger, Boolean(fieldProps.errorMessage) && styles.invalidTrigger]}
      >
        <Icon name="calendar-outline" color="primary" />
        <Text variant="label" color="primary" style={styles.date}>
          {dateText}
        </Text>
      </Pressable>
      {isPickerOpen ? (
        <DatePickerSheet
          title={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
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
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tints.primary,
  },
  invalidTrigger: { borderColor: colors.danger },
  date: { flexShrink: 1 },
}));
