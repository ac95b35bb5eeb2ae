import { type ClosedRanges, getLastClosedDate, listClosedRanges } from '../periods/closedRanges';
import type { PeriodContext } from '../periods/payPeriods';
import { createFailure, createSuccess, type Result, SUCCESS } from '../result';
import type { Helper, HelperInput, IsoDate } from '../schema';
import { indexColorOwners, isPaletteFull } from './helperColors';
import { arePayTermsEqual, changePayTerms, extractPayTerms } from './payTerms';

/** Returns the other active helper who has this colour, unless the whole palette is taken. */
export function findColorConflict(
  helpers: readonly Helper[],
  { id, color }: Pick<Helper, 'id' | 'color'>,
): Helper | undefined {
  const ownersByColor = indexColorOwners(helpers, id);
  return isPaletteFull(ownersByColor) ? undefined : ownersByColor.get(color.toLowerCase());
}

export function buildNewHelper(input: HelperInput, createdAt: string): Helper {
  return {
    ...input,
    ...extractPayTerms(input),
    archived: false,
    endDate: null,
    inactiveRanges: [],
    previousPayTerms: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** True when `input` changes the pay terms and there is earlier pay that it could reprice. */
export function needsEffectiveDate(
  helper: Helper,
  input: HelperInput,
  { closedRanges, currentDate }: PeriodContext,
): boolean {
  if (arePayTermsEqual(helper, input)) return false;
  return (
    input.startDate < currentDate ||
    helper.previousPayTerms.length > 0 ||
    getLastClosedDate(closedRanges, helper.id) !== null
  );
}

/** Applies `input` to `helper`. Changed pay terms apply from `effectiveDate` on. */
export function applyHelperInput(
  helper: Helper,
  input: HelperInput,
  effectiveDate: IsoDate,
  closedRanges: ClosedRanges,
): Result<Helper> {
  const helperWithOldTerms = { ...helper, ...input, ...extractPayTerms(helper) };
  if (arePayTermsEqual(helper, input)) return createSuccess(helperWithOldTerms);

  const lastClosedDate = getLastClosedDate(closedRanges, helper.id);
  if (lastClosedDate !== null && effectiveDate <= lastClosedDate) {
    return createFailure({
      code: 'payTermsInClosedPeriod',
      helperId: helper.id,
      date: lastClosedDate,
    });
  }
  return createSuccess(changePayTerms(helperWithOldTerms, input, effectiveDate));
}

/** Checks that the start and end dates are in order and include every closed day. */
export function checkEmploymentDates(helper: Helper, closedRanges: ClosedRanges): Result {
  const { id, startDate, endDate } = helper;
  if (endDate !== null && endDate < startDate) {
    return createFailure({ code: 'endDateBeforeStartDate', startDate, endDate });
  }
  const firstClosedDate = listClosedRanges(closedRanges, id)[0]?.startDate;
  if (firstClosedDate !== undefined && firstClosedDate < startDate) {
    return createFailure({ code: 'excludesClosedDay', date: firstClosedDate });
  }
  const lastClosedDate = getLastClosedDate(closedRanges, id);
  if (endDate !== null && lastClosedDate !== null && lastClosedDate > endDate) {
    return createFailure({ code: 'excludesClosedDay', date: lastClosedDate });
  }
  return SUCCESS;
}
