import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { joinLabels } from './joinLabels';
import { LabelValueRow } from './LabelValueRow';
import { TextButton } from './TextButton';
import { TextButtonRow } from './TextButtonRow';

interface RemovableRowProps extends ComponentProps<typeof LabelValueRow> {
  onRemove: () => unknown;
}

export function RemovableRow({ onRemove, ...rowProps }: RemovableRowProps): ReactElement {
  return (
    <View>
      <LabelValueRow {...rowProps} />
      <TextButtonRow>
        <TextButton
          label="Remove"
          accessibilityLabel={joinLabels([`Remove ${rowProps.value}`, rowProps.label])}
          icon="trash-outline"
          tone="danger"
          onPress={onRemove}
        />
      </TextButtonRow>
    </View>
  );
}
