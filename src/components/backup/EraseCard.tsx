import { useState, type ReactElement } from 'react';

import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsButtonRow } from '../settings/SettingsRow';
import { EraseDialog } from './EraseDialog';

export function EraseCard({ isDataReadable }: { isDataReadable: boolean }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsGroup isDestructive>
        <SettingsButtonRow
          icon="trash-outline"
          tone="danger"
          title="Erase all data"
          subtitle="Start again from nothing"
          onPress={() => setIsDialogOpen(true)}
        />
      </SettingsGroup>
      {isDialogOpen ? (
        <EraseDialog isDataReadable={isDataReadable} onClose={() => setIsDialogOpen(false)} />
      ) : null}
    </>
  );
}
