import type { Page } from 'playwright-core';

import type { IsoDate } from '../../src/core/schema';
import type { SampleName } from '../samples/sampleNames';

/** One screenshot. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  /** The start of the image's file name. */
  name: string;
  /** Defaults to `empty`. */
  sample?: SampleName;
  /** The app's current date. Defaults to the date on which the samples end. */
  date?: IsoDate;
  /** Navigates from the first screen to the state to capture. */
  prepare?: (page: Page) => Promise<void>;
}
