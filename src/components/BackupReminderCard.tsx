import { useMemo, type ReactElement } from 'react';

import { isBackupReminderDue } from '../core/backup/backupReminder';
import { useAppData, useCurrentDate, useSettings } from '../hooks/useAppData';
import { useRuntime } from '../hooks/useRuntime';
import { dismissBackupReminder } from '../state/commands/settings';
import { formatExportDate } from './backup/formatExportDate';
import { useBackupExport } from './backup/useBackupExport';
import { Banner } from './Banner';
import { TextButton } from './TextButton';

/** Null while no reminder is due. */
export function BackupReminderCard(): ReactElement | null {
  const runtime = useRuntime();
  const settings = useSettings();
  const helpers = useAppData((data) => data.helpers);
  const currentDate = useCurrentDate();
  const { startExport, exportDialogs } = useBackupExport();
  const isDue = useMemo(
    () => isBackupReminderDue(settings, helpers, currentDate),
    [settings, helpers, currentDate],
  );
  if (!isDue) return null;

  const message = settings.lastExportAt
    ? `Everything since ${formatExportDate(settings.lastExportAt)} is only on this phone.`
    : 'Your records are only on this phone.';
  return (
    <>
      <Banner tone="warning" icon="shield-half" title="Time for a backup" message={message}>
        <TextButton label="Back up now" onPress={startExport} />
        <TextButton
          label="Remind me later"
          tone="muted"
          onPress={() => dismissBackupReminder(runtime)}
        />
      </Banner>
      {exportDialogs}
    </>
  );
}
