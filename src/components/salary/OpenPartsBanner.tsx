import type { ComponentProps, ReactElement } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import type { DateRange } from '../../core/schema';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

interface OpenPartsBannerProps extends Omit<ComponentProps<typeof Banner>, 'children'> {
  openParts: readonly DateRange[];
  onSelect: (range: DateRange) => void;
}

/** A `Banner` with a button for each of `openParts`. */
export function OpenPartsBanner({
  openParts,
  onSelect,
  ...bannerProps
}: OpenPartsBannerProps): ReactElement {
  if (openParts.length === 0) return <Banner {...bannerProps} />;
  return (
    <Banner {...bannerProps}>
      {openParts.map((range) => (
        <TextButton
          key={range.startDate}
          label={`Use ${formatDateRange(range)}`}
          onPress={() => onSelect(range)}
        />
      ))}
    </Banner>
  );
}
