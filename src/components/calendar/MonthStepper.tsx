import { type ReactElement, useState } from 'react';

import { shiftMonth } from '../../core/dates/calendar';
import { formatMonth } from '../../core/dates/formatDate';
import type { IsoMonth } from '../../core/schema';
import { Stepper } from '../Stepper';
import { type DateLimits, isWithinLimits } from './dateLimits';
import { MonthPickerSheet } from './MonthPickerSheet';

interface MonthStepperProps extends DateLimits {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

/** Month arrows around a title that opens the month and year picker. */
export function MonthStepper({ month, onChange, ...limits }: MonthStepperProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Stepper
        title={formatMonth(month)}
        unit="month"
        hasPrevious={isWithinLimits(shiftMonth(month, -1), limits)}
        hasNext={isWithinLimits(shiftMonth(month, 1), limits)}
        onStep={(offset) => onChange(shiftMonth(month, offset))}
        titleAction={{ label: 'choose month and year', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen ? (
        <MonthPickerSheet
          value={month}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
          {...limits}
        />
      ) : null}
    </>
  );
}
