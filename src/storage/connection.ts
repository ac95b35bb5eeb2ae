import type { RootData } from '../core/appData';
import type { KeyValueStore } from './keyValueStore';

/** One generation of a key-value store. */
export interface Connection {
  readonly store: KeyValueStore;
  readonly generation: string;
  /** Mirrors the stored list of deleted helpers whose data has not been removed yet. */
  deletedHelperIds: string[];
}

export interface OpenedGeneration {
  connection: Connection;
  rootData: RootData;
}
