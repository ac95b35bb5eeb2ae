import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';
import type { PendingChoice } from './usePendingChoice';

export function ChoiceDialog({ request, onSelect }: PendingChoice): ReactElement {
  const { title, message, choices, cancelLabel = 'Cancel' } = request;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onSelect(null)}
      actions={
        <>
          {choices.map(({ label, variant = 'secondary' }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => onSelect(index)} />
          ))}
          <Button
            label={cancelLabel}
            variant={choices.length > 0 ? 'cancel' : 'primary'}
            onPress={() => onSelect(null)}
          />
        </>
      }
    />
  );
}
