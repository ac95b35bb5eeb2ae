import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getMaxDate, getMinDate } from '../../core/dates/ranges';
import type { DateRange } from '../../core/schema';
import type { DateLimits } from '../calendar/dateLimits';
import { TwoColumnRow } from '../TwoColumnRow';
import { DateField } from './DateField';
import { FieldMessage, type FieldMessageProps } from './Field';

interface DateRangeFieldProps extends FieldMessageProps, DateLimits {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so the range is never inverted. */
export function DateRangeField({
  value,
  onChange,
  hint,
  errorMessage,
  ...limits
}: DateRangeFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TwoColumnRow gap={SPACING.md}>
        <DateField
          label="From"
          value={value.startDate}
          onChange={(startDate) =>
            onChange({ startDate, endDate: getMaxDate(startDate, value.endDate) })
          }
          {...limits}
        />
        <DateField
          label="To"
          value={value.endDate}
          onChange={(endDate) =>
            onChange({ startDate: getMinDate(value.startDate, endDate), endDate })
          }
          {...limits}
        />
      </TwoColumnRow>
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
