import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="muted" />}
      trailing={
        value ? (
          <IconButton
            icon="close"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
