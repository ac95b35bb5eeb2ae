import { createSuccess } from '../src/core/result';
import { createDataset, createHelper, TIMESTAMP } from './builders';
import type { FakeServices } from './fakes/createFakeServices';

/** A backup with one helper. `overrides` is untyped, so that a test can make the file invalid. */
export function createBackupText(overrides: object = {}) {
  const dataset = createDataset({ helpers: [createHelper()] });
  return JSON.stringify({ schemaVersion: 1, exportedAt: TIMESTAMP, ...dataset, ...overrides });
}

export function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

export function createPickedFile(text: string) {
  const bytes = encodeText(text);
  return {
    byteCount: bytes.length,
    readBytes: jest.fn(async () => createSuccess(bytes)),
    deleteCopy: jest.fn(),
  };
}

export function mockPickedFile({ filePicker }: FakeServices, text: string) {
  filePicker.pickFile.mockResolvedValueOnce(createSuccess(createPickedFile(text)));
}

export function getLastSharedFile({ sharing }: FakeServices) {
  const sharedFile = sharing.shareFile.mock.lastCall?.[0];
  if (!sharedFile) throw new Error('expected a call to sharing.shareFile, received none');
  return sharedFile;
}
