import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';
import type { PendingChoice } from './usePendingChoice';

export function ChoiceDialog({ request, onAnswer }: PendingChoice): ReactElement {
  const { title, message, choices, cancelLabel = 'Cancel' } = request;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onAnswer(null)}
      actions={
        <>
          {choices.map(({ label, variant = 'secondary' }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(index)} />
          ))}
          <Button
            label={cancelLabel}
            variant={choices.length > 0 ? 'cancel' : 'primary'}
            onPress={() => onAnswer(null)}
          />
        </>
      }
    />
  );
}
