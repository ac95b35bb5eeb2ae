import { createDefaultSettings } from '../../core/appData';
import { repairReferences } from '../../core/backup/repairReferences';
import { serializeBackup } from '../../core/backup/serializeBackup';
import { createSuccess, type Result } from '../../core/result';
import type { Dataset } from '../../core/schema';
import type { ProgressListener, RecoverableDataset } from '../../storage/repository';
import { refreshCurrentDate } from '../currentDate';
import { runQuery } from '../runCommand';
import { getTimestamp, type Runtime } from '../runtime';
import { updateSettings } from './settings';

interface SharedBackup {
  exportedAt: string;
}

/** Runs outside the queue, so that widget taps do not wait for the share sheet. */
async function shareDataset(
  runtime: Runtime,
  dataset: Dataset,
  baseName: string,
): Promise<Result<SharedBackup>> {
  const exportedAt = getTimestamp(runtime);
  const content = serializeBackup(dataset, exportedAt);
  if (!content.ok) return content;

  const shared = await runtime.services.sharing.shareFile({
    fileName: `${baseName}-${refreshCurrentDate(runtime)}.json`,
    mimeType: 'application/json',
    content: content.value,
  });
  return shared.ok ? createSuccess({ exportedAt }) : shared;
}

/** Opens the share sheet. It cannot report a cancel, so only `confirmExport` records the export. */
export async function exportBackup(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<Result<SharedBackup>> {
  const { repository } = runtime.services;
  const dataset = await runQuery(runtime, () => repository.readDataset(onProgress));
  return dataset.ok ? shareDataset(runtime, dataset.value, 'wagenest-backup') : dataset;
}

export function confirmExport(runtime: Runtime, { exportedAt }: SharedBackup): Promise<Result> {
  return updateSettings(runtime, { lastExportAt: exportedAt });
}

/** Reads every valid record of a damaged store. */
export function readRecoverableData(runtime: Runtime): Promise<Result<RecoverableDataset>> {
  const { repository, locale } = runtime.services;
  return runQuery(runtime, () => repository.readRecoverableDataset(createDefaultSettings(locale)));
}

/** Shares the `dataset` of `readRecoverableData` as a file that import accepts. */
export function exportReadableData(
  runtime: Runtime,
  dataset: Dataset,
): Promise<Result<SharedBackup>> {
  const repairedDataset = repairReferences(dataset, getTimestamp(runtime));
  return shareDataset(runtime, repairedDataset, 'wagenest-readable-data');
}
