import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ColorDot } from '../../../components/ColorDot';
import { HelperTitle } from '../../../components/HelperTitle';
import { Icon } from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import { Tag, TagGroup } from '../../../components/Tag';
import { SPACING } from '../../../constants/tokens';
import { describeRate } from '../../../core/helpers/describePayTerms';
import { getPayTermsOn } from '../../../core/helpers/payTerms';
import type { Helper } from '../../../core/schema';
import { useCurrentDate, useSettings } from '../../../hooks/useAppData';
import { useServices } from '../../../hooks/useRuntime';

export function HelperCard({ helper }: { helper: Helper }): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { currency } = useSettings();
  const { id, name, category, location, archived } = helper;
  const rateText = describeRate(getPayTermsOn(helper, useCurrentDate()), currency, locale);

  return (
    <Card
      accessibilityLabel={joinLabels([name, category, location, rateText, archived && 'archived'])}
      onPress={() => navigation.navigate('HelperDetail', { helperId: id })}
      style={styles.card}
    >
      <ColorDot color={helper.color} />
      <View style={styles.content}>
        <HelperTitle helper={helper} />
        <TagGroup>
          <Tag label={rateText} tone={archived ? 'muted' : 'primary'} />
          {archived ? <Tag label="Archived" icon="archive-outline" tone="warning" /> : null}
        </TagGroup>
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.sm },
});
