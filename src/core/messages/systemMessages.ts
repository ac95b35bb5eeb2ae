import type { DeviceError, StorageError } from '../errors';
import type { MessageTable } from './messageTable';

export const SYSTEM_MESSAGES: MessageTable<DeviceError | StorageError> = {
  storageReadFailed: () => "Couldn't read your data. Try again.",
  storageWriteFailed: () =>
    "Couldn't save, so nothing was changed. Check that the phone has free space and try again.",
  storageLimitExceeded: () => "That's more than can be saved at once, so nothing was changed.",
  storedDataInvalid: () => "Some of your saved data is damaged and can't be read.",
  storedDataNewer: () =>
    'Your data was saved by a newer version of Wagenest. Update the app to open it.',
  dialerUnavailable: () => "Can't place calls on this device",
  sharingFailed: () => "Couldn't share. Nothing was changed.",
  fileReadFailed: () => "Couldn't open that file. Save it to this phone and try again.",
};
