import { z } from 'zod';

import { isKnownCurrency } from '../money/currencies';

/** A local calendar date, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** An integer amount in the currency's smallest ISO 4217 unit. */
export type MinorUnits = number;

export const SCHEMA_VERSION = 1;
export const MAX_AMOUNT: MinorUnits = 10_000_000_000;
export const MIN_DATE: IsoDate = '1900-01-01';
export const MAX_DATE: IsoDate = '2199-12-31';
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
const MAX_ID_LENGTH = 200;

// Each zod check adds to the start-up time, so the most frequent fields combine theirs.
export const idSchema = z.string().refine((id) => id !== '' && id.length <= MAX_ID_LENGTH);
export const dateSchema = z
  .string()
  .regex(
    new RegExp(`^(?=19|20|21)${z.regexes.date.source}`),
    'Choose a real date from 1900 to 2199.',
  );
export const timestampSchema = z.iso.datetime({ offset: true });
export const currencySchema = z.string().refine(isKnownCurrency, 'Choose a known currency.');

export const positiveAmountSchema = z
  .int('Enter an amount.')
  .min(1, 'Enter an amount above zero.')
  .max(MAX_AMOUNT, 'This amount is too large.');

/** One line of text: a pasted line break or tab becomes a space. */
export const shortTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Cc}+/gu, ' ').trim())
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, {
    path: ['endDate'],
    error: 'The last day cannot be before the first day.',
  });

/** Both `startDate` and `endDate` are inclusive. */
export type DateRange = z.infer<typeof dateRangeSchema>;
