import type { ReactElement } from 'react';

import { useBackupImport } from '../../../components/backup/useBackupImport';
import { useReadableDataExport } from '../../../components/backup/useReadableDataExport';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsButtonRow } from '../../../components/settings/SettingsRow';

export function RecoveryActions(): ReactElement {
  const { startExport, exportDialogs } = useReadableDataExport();
  const { startImport, importDialogs } = useBackupImport();
  return (
    <>
      <SettingsGroup>
        <SettingsButtonRow
          icon="share-outline"
          title="Export readable data"
          subtitle="Save what can still be read"
          onPress={startExport}
        />
        <SettingsButtonRow
          icon="download-outline"
          title="Restore from backup"
          subtitle="Or from the readable data file"
          onPress={startImport}
        />
      </SettingsGroup>
      {exportDialogs}
      {importDialogs}
    </>
  );
}
