import { z } from 'zod';

import { dateSchema, SCHEMA_VERSION } from '../../src/core/schema';
import type { Services } from '../../src/services/types';
import { createRepository } from '../../src/storage/createRepository';
import { METADATA_KEY } from '../../src/storage/keys';
import { INDIAN_LOCALE } from '../../test/builders';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { truncateStoredValue } from '../../test/truncateStoredValue';
import { buildSample, getSampleTime } from './buildSample';
import { EXTREMES } from './extremes';
import { HOUSEHOLD } from './household';
import { MANAGER } from './manager';
import { SAMPLE_RANGE, type SampleHelper } from './sample';
import { SAMPLE_NAMES, type SampleName } from './sampleNames';

const SAMPLE_HELPERS: Record<SampleName, SampleHelper[]> = {
  empty: [],
  household: HOUSEHOLD,
  manager: MANAGER,
  extremes: EXTREMES,
  unreadable: HOUSEHOLD,
  newer: HOUSEHOLD,
};

const optionsSchema = z.object({ sample: z.enum(SAMPLE_NAMES), date: dateSchema.nullable() });

/** Returns `baseServices` with a sample in memory, a fixed date and a fixed locale. */
export async function createSampleServices(
  baseServices: Services,
  options: { sample: string; date: string | null },
): Promise<Services> {
  const { sample, date } = optionsSchema.parse(options);
  const store = createMemoryKeyValueStore();
  const services: Services = {
    ...baseServices,
    repository: createRepository(store),
    clock: { getNow: () => getSampleTime(date ?? SAMPLE_RANGE.endDate) },
    locale: INDIAN_LOCALE,
  };
  await buildSample(services, SAMPLE_HELPERS[sample]);

  if (sample === 'unreadable') truncateStoredValue(store, `attendance/${SAMPLE_RANGE.endDate}`);
  if (sample === 'newer') {
    store.values.set(METADATA_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }));
  }
  // A new repository has not opened the store yet, as after a restart.
  return { ...services, repository: createRepository(store) };
}
