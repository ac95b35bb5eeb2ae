import type { ReactElement } from 'react';

import { EraseCard } from '../../../components/backup/EraseCard';
import { useBackupExport } from '../../../components/backup/useBackupExport';
import { useBackupImport } from '../../../components/backup/useBackupImport';
import { SectionHeading } from '../../../components/SectionHeading';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsButtonRow } from '../../../components/settings/SettingsRow';
import { formatTimestampDate } from '../../../core/dates/formatDate';
import { useSettings } from '../../../hooks/useAppData';

export function DataSection(): ReactElement {
  const { lastExportAt } = useSettings();
  const { startExport, exportDialogs } = useBackupExport();
  const { startImport, importDialogs } = useBackupImport();
  return (
    <>
      <SectionHeading icon="file-tray-full-outline" title="Your data" />
      <SettingsGroup>
        <SettingsButtonRow
          icon="share-outline"
          title="Export backup"
          subtitle={
            lastExportAt ? `Last saved ${formatTimestampDate(lastExportAt)}` : 'No backup saved yet'
          }
          onPress={startExport}
        />
        <SettingsButtonRow
          icon="download-outline"
          title="Import backup"
          subtitle="Restore your data from a file"
          onPress={startImport}
        />
      </SettingsGroup>
      <EraseCard isDataReadable />
      {exportDialogs}
      {importDialogs}
    </>
  );
}
