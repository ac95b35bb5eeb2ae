import type { ReactElement } from 'react';

import { formatDate } from '../../core/dates/formatDate';
import type { IsoDate } from '../../core/schema';
import { createStyleHook } from '../../hooks/createStyleHook';
import { DatePickerSheet } from '../calendar/DatePickerSheet';
import type { DateLimits } from '../calendar/dateLimits';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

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
  const dateText = formatDate(value);
  return (
    <PickerField
      {...fieldProps}
      valueText={dateText}
      buttonStyle={styles.button}
      renderPicker={(closePicker) => (
        <DatePickerSheet
          title={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    >
      <Icon name="calendar-outline" color="primary" />
      <Text variant="label" color="primary" style={styles.date}>
        {dateText}
      </Text>
    </PickerField>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tints.primary,
  },
  date: { flexShrink: 1 },
}));
