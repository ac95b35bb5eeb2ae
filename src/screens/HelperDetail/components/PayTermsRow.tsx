import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { formatDate, formatDateRange } from '../../../core/dates/formatDate';
import { listPayTermDescriptions } from '../../../core/helpers/describePayTerms';
import type { PayTermsSpan } from '../../../core/helpers/payTerms';
import { useSettings } from '../../../hooks/useAppData';
import { useServices } from '../../../hooks/useRuntime';

export function PayTermsRow({ terms, startDate, endDate }: PayTermsSpan): ReactElement {
  const { locale } = useServices();
  const { currency } = useSettings();
  const [rate, ...otherTerms] = listPayTermDescriptions(terms, currency, locale);
  return (
    <View accessible style={styles.row}>
      <View>
        <Text variant="bodyStrong">{rate?.value}</Text>
        <Text variant="caption" color="muted">
          {endDate ? formatDateRange({ startDate, endDate }) : `From ${formatDate(startDate)}`}
        </Text>
      </View>
      <TagGroup>
        {otherTerms.map(({ label, value }) => (
          <Tag key={label} label={`${label}: ${value}`} />
        ))}
      </TagGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
