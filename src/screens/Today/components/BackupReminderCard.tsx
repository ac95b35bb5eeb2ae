import { useMemo, type ReactElement } from 'react';

import { useBackupExport } from '../../../components/backup/useBackupExport';
import { IconButton } from '../../../components/IconButton';
import { LinkCard } from '../../../components/LinkCard';
import { isBackupReminderDue } from '../../../core/backup/backupReminder';
import { formatTimestampDate } from '../../../core/dates/formatDate';
import { useAppData, useCurrentDate, useSettings } from '../../../hooks/useAppData';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { dismissBackupReminder } from '../../../state/commands/settings';

/** Null while no reminder is due. */
export function BackupReminderCard(): ReactElement | null {
  const runtime = useRuntime();
  const settings = useSettings();
  const helpers = useAppData((data) => data.helpers);
  const currentDate = useCurrentDate();
  const { startExport, exportDialogs } = useBackupExport();
  const { runAction: runExport } = useBusyAction(startExport);
  const isDue = useMemo(
    () => isBackupReminderDue(settings, helpers, currentDate),
    [settings, helpers, currentDate],
  );
  if (!isDue) return null;

  const { lastExportAt } = settings;
  return (
    <>
      <LinkCard
        tone="warning"
        icon="shield-half"
        title="Back up your data"
        subtitle={
          lastExportAt
            ? `Last saved ${formatTimestampDate(lastExportAt)}`
            : "It's only on this phone"
        }
        onPress={runExport}
        trailing={
          <IconButton
            icon="close"
            accessibilityLabel="Remind me later"
            onPress={() => dismissBackupReminder(runtime)}
          />
        }
      />
      {exportDialogs}
    </>
  );
}
