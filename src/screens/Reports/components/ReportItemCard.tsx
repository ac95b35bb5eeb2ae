import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ColorDot } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import { Pressable } from '../../../components/Pressable';
import { getPaymentPresentation } from '../../../components/salary/paymentPresentation';
import { SalaryBreakdownRows } from '../../../components/salary/SalaryBreakdownCard';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import type { StatusPresentation } from '../../../constants/dayStatuses';
import { SPACING } from '../../../constants/tokens';
import { formatDateRange } from '../../../core/dates/formatDate';
import { getPeriodRange } from '../../../core/dates/ranges';
import type { ReportItem } from '../../../core/reports/calculateReport';
import { isOpenItem } from '../../../core/reports/reportItems';
import { type MoneyFormatter, useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { ReportItemActions } from './ReportItemActions';

interface ReportItemCardProps {
  item: ReportItem;
  isExpanded: boolean;
  onToggle: () => void;
  onShare: () => void;
}

function listTags(item: ReportItem, formatMoney: MoneyFormatter): StatusPresentation[] {
  const { dayCounts, isFinalSettlement } = item.breakdown;
  const tags: StatusPresentation[] = isOpenItem(item)
    ? [{ label: 'Not closed', icon: 'lock-open-outline', tone: 'muted' }]
    : [getPaymentPresentation(item.paymentStatus, item.currency, formatMoney)];
  if (isOpenItem(item) && dayCounts.unmarked > 0) {
    tags.push({ label: `${dayCounts.unmarked} unmarked`, icon: 'warning', tone: 'warning' });
  }
  if (isFinalSettlement) tags.push({ label: 'Final settlement', icon: 'flag', tone: 'secondary' });
  return tags;
}

export function ReportItemCard({
  item,
  isExpanded,
  onToggle,
  onShare,
}: ReportItemCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { helper, breakdown, currency } = item;
  const periodText = formatDateRange(getPeriodRange(breakdown));
  const netText = formatMoney(breakdown.net, currency);
  const tags = listTags(item, formatMoney);
  return (
    <Card>
      <Pressable
        accessibilityLabel={joinLabels([
          helper.name,
          periodText,
          netText,
          ...tags.map((tag) => tag.label),
        ])}
        aria-expanded={isExpanded}
        hitSlop={SPACING.md}
        onPress={onToggle}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <View style={styles.helper}>
            <ColorDot color={helper.color} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {helper.name}
            </Text>
          </View>
          <Text variant="bodyStrong">{netText}</Text>
        </View>
        <View style={styles.statusRow}>
          <View style={styles.status}>
            <Text variant="caption" color="muted">
              {periodText}
            </Text>
            {tags.map((tag) => (
              <Tag key={tag.icon} {...tag} />
            ))}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
        </View>
      </Pressable>
      {isExpanded ? (
        <>
          <SalaryBreakdownRows source={item} />
          <ReportItemActions item={item} onShare={onShare} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  helper: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
