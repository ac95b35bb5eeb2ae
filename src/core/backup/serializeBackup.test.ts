import { createDataset, createHelper, TIMESTAMP } from '../../../test/builders';
import { serializeBackup } from './serializeBackup';

test('refuses a backup that is within the limit in characters but above it in bytes', () => {
  const dataset = createDataset({ helpers: [createHelper({ notes: 'आ'.repeat(1000) })] });
  expect(serializeBackup(dataset, TIMESTAMP, 3000).error).toEqual({ code: 'exportTooLarge' });
});

test('accepts the same number of one-byte characters', () => {
  const dataset = createDataset({ helpers: [createHelper({ notes: 'a'.repeat(1000) })] });
  expect(serializeBackup(dataset, TIMESTAMP, 3000).ok).toBe(true);
});
