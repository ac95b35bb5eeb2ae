import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextButton } from './TextButton';
import { TextButtonRow } from './TextButtonRow';

const COLLAPSED_LINE_COUNT = 3;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` lines on any phone. Shorter text is never truncated. */
const MAX_SHORT_TEXT_LENGTH = 200;

/** Shows a note in full, or its first lines when it is long. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  if (!isLong) return <Text variant="bodySmall">{text}</Text>;
  return (
    <View>
      <Text variant="bodySmall" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <TextButtonRow>
        <TextButton
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </TextButtonRow>
    </View>
  );
}
