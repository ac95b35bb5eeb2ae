import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ExpandableText } from '../../../components/ExpandableText';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { applyAlpha } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../../constants/typography';
import { formatDate } from '../../../core/dates/formatDate';
import { describeRate } from '../../../core/helpers/describePayTerms';
import { getPayTermsOn } from '../../../core/helpers/payTerms';
import type { Helper, IsoDate } from '../../../core/schema';
import { useCurrentDate, useSettings } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useServices } from '../../../hooks/useRuntime';

const AVATAR_SIZE = 52;
const AVATAR_RING_WIDTH = 3;
const MIN_DETAILS_WIDTH = 100;

function describeEmployment(
  { archived, startDate, endDate }: Helper,
  currentDate: IsoDate,
): string {
  if (archived) return endDate ? `Archived, last day ${formatDate(endDate)}` : 'Archived';
  return `${startDate > currentDate ? 'Joins on' : 'Joined'} ${formatDate(startDate)}`;
}

export function ProfileCard({ helper }: { helper: Helper }): ReactElement {
  const { dialer, locale } = useServices();
  const { currency } = useSettings();
  const currentDate = useCurrentDate();
  const { fontScale } = useWindowDimensions();
  const { showError } = useErrorMessages();
  const { name, color, phone, notes } = helper;
  // Destructuring reads a whole code point, where an index could split a surrogate pair.
  const [initial] = name.toUpperCase();

  async function callNumber(number: string): Promise<void> {
    const result = await dialer.callNumber(number);
    if (!result.ok) showError(result.error);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View
          aria-hidden
          style={[
            styles.avatar,
            { borderColor: color, backgroundColor: applyAlpha(color, 'tint') },
          ]}
        >
          <Text variant="title" maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}>
            {initial}
          </Text>
        </View>
        <View accessible style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">
            {describeRate(getPayTermsOn(helper, currentDate), currency, locale)}
          </Text>
          <Text variant="caption" color="muted">
            {describeEmployment(helper, currentDate)}
          </Text>
          {phone ? (
            <Text variant="caption" color="muted" selectable>
              {phone}
            </Text>
          ) : null}
        </View>
        {phone ? (
          <IconButton
            icon="call"
            tone="primary"
            accessibilityLabel={`Call ${name}`}
            onPress={() => callNumber(phone)}
          />
        ) : null}
      </View>
      {notes ? (
        <>
          <Divider />
          <ExpandableText text={notes} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: AVATAR_RING_WIDTH,
    borderRadius: RADIUS.pill,
  },
  details: { flexGrow: 1 },
});
