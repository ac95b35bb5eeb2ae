import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createRepository } from '../storage/createRepository';
import type { Repository } from '../storage/repository';

// Installed apps find their data by this name: it must never change.
const DATABASE_NAME = 'wagenest';

export function createDeviceRepository(): Repository {
  return createRepository(createAsyncStorage(DATABASE_NAME));
}
