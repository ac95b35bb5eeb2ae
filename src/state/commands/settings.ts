import type { Result } from '../../core/result';
import { settingsSchema, validateInput, type Settings } from '../../core/schema';
import { commitChanges } from '../commitChanges';
import { runCommand } from '../runCommand';
import { getTimestamp, type Runtime } from '../runtime';

/** `currency` is excluded because `changeCurrency` must also rescale the stored amounts. */
type SettingsChanges = Partial<Omit<Settings, 'currency' | 'schemaVersion'>>;

export function updateSettings(runtime: Runtime, changes: SettingsChanges): Promise<Result> {
  return runCommand(runtime, async () => {
    const { settings } = runtime.dataStore.getState();
    const newSettings = validateInput(settingsSchema, { ...settings, ...changes });
    return newSettings.ok ? commitChanges(runtime, { settings: newSettings.value }) : newSettings;
  });
}

export function dismissBackupReminder(runtime: Runtime): Promise<Result> {
  return updateSettings(runtime, { backupReminderDismissedAt: getTimestamp(runtime) });
}
