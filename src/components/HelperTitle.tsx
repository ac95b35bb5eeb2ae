import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Helper } from '../core/schema';
import { joinLabels } from './joinLabels';
import { Text } from './Text';

/** The helper's name above their category and location. */
export function HelperTitle({ helper }: { helper: Helper }): ReactElement {
  const caption = joinLabels([helper.category, helper.location], ' · ');
  return (
    <View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {helper.name}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
