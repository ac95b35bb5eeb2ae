import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

/** The empty state of a section. */
export function SectionHint({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Text variant="bodySmall" color="muted">
        {text}
      </Text>
    </Card>
  );
}
