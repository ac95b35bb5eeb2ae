import { getPeriodContext } from '../../core/appData';
import { omitKey, upsertById } from '../../core/collections';
import { getMaxDate } from '../../core/dates/ranges';
import {
  applyHelperInput,
  buildNewHelper,
  checkEmploymentDates,
  findColorConflict,
} from '../../core/helpers/editHelper';
import {
  endEmployment,
  listExcludedRanges,
  resumeEmployment,
  shortenGap,
} from '../../core/helpers/employment';
import { getNextColor } from '../../core/helpers/helperColors';
import { indexHelpers } from '../../core/helpers/helperLists';
import { getDefaultEffectiveDate } from '../../core/periods/payPeriods';
import { createFailure, createSuccess, type Result } from '../../core/result';
import {
  type Helper,
  type HelperInput,
  helperInputSchema,
  type IsoDate,
  validateInput,
} from '../../core/schema';
import { cleanUpStorage } from '../cleanUpStorage';
import { commitChanges } from '../commitChanges';
import { refreshCurrentDate } from '../currentDate';
import { findHelper } from '../loadData';
import { readMarkedDates } from '../readMarkedDates';
import { runCommand } from '../runCommand';
import { getTimestamp, type Runtime } from '../runtime';

interface SaveHelperRequest {
  /** A form creates `input.id` once, so saving twice updates one helper. */
  input: HelperInput;
  /**
   * The first day of changed pay terms; `input.startDate` corrects them from the start.
   * Defaults to the current period's first open day.
   */
  effectiveDate?: IsoDate;
}

export function saveHelper(runtime: Runtime, request: SaveHelperRequest): Promise<Result<Helper>> {
  return runCommand(runtime, async () => {
    const input = validateInput(helperInputSchema, request.input);
    if (!input.ok) return input;
    const fields = { ...input.value, location: input.value.location || null };
    const data = runtime.dataStore.getState();
    const oldHelper = indexHelpers(data.helpers).get(fields.id);

    const colorOwner = fields.color !== oldHelper?.color && findColorConflict(data.helpers, fields);
    if (colorOwner) return createFailure({ code: 'colorTaken', helperName: colorOwner.name });
    if (!oldHelper) return commitHelper(runtime, buildNewHelper(fields, getTimestamp(runtime)));

    const periodContext = getPeriodContext(data, refreshCurrentDate(runtime));
    const effectiveDate =
      request.effectiveDate ?? getDefaultEffectiveDate(oldHelper, periodContext);
    const helper = applyHelperInput(oldHelper, fields, effectiveDate, data.closedRanges);
    return helper.ok ? commitEmploymentChange(runtime, oldHelper, helper.value) : helper;
  });
}

export function moveStartDate(
  runtime: Runtime,
  { helperId, startDate }: { helperId: string; startDate: IsoDate },
): Promise<Result<Helper>> {
  return runHelperCommand(runtime, helperId, (helper) =>
    commitEmploymentChange(runtime, helper, { ...helper, startDate }),
  );
}

export function archiveHelper(
  runtime: Runtime,
  { helperId, lastWorkingDay }: { helperId: string; lastWorkingDay: IsoDate },
): Promise<Result<Helper>> {
  return runHelperCommand(runtime, helperId, async (helper) => {
    // Archiving hides the helper from Today, where the remaining days could not be marked.
    if (lastWorkingDay > getMaxDate(refreshCurrentDate(runtime), helper.startDate)) {
      return createFailure({ code: 'futureDate' });
    }
    return commitEmploymentChange(runtime, helper, endEmployment(helper, lastWorkingDay));
  });
}

/** The helper gets the next unused colour if theirs has been taken. */
export function restoreHelper(
  runtime: Runtime,
  { helperId, returnDate }: { helperId: string; returnDate: IsoDate },
): Promise<Result<Helper>> {
  return runHelperCommand(runtime, helperId, async (helper) => {
    const { endDate } = helper;
    if (endDate !== null && returnDate < endDate) {
      return createFailure({ code: 'returnDateBeforeEndDate', endDate });
    }
    const { helpers } = runtime.dataStore.getState();
    const color = findColorConflict(helpers, helper) ? getNextColor(helpers) : helper.color;
    return commitHelper(runtime, { ...resumeEmployment(helper, returnDate), color });
  });
}

/** Corrects a return that was recorded as later than `returnDate`. */
export function moveReturnDate(
  runtime: Runtime,
  { helperId, returnDate }: { helperId: string; returnDate: IsoDate },
): Promise<Result<Helper>> {
  return runHelperCommand(runtime, helperId, (helper) =>
    commitHelper(runtime, shortenGap(helper, returnDate)),
  );
}

/** Commits in one write. The helper's history is removed from storage afterwards. */
export async function deleteHelper(runtime: Runtime, helperId: string): Promise<Result> {
  const result = await runHelperCommand(runtime, helperId, () => {
    const { helpers, closedRanges } = runtime.dataStore.getState();
    return commitChanges(runtime, {
      helpers: helpers.filter(({ id }) => id !== helperId),
      closedRanges: omitKey(closedRanges, helperId),
      deletedHelperId: helperId,
    });
  });
  if (result.ok) void cleanUpStorage(runtime);
  return result;
}

/** Runs `command` in the queue with the current value of the helper that has `helperId`. */
function runHelperCommand<T>(
  runtime: Runtime,
  helperId: string,
  command: (helper: Helper) => Promise<Result<T>>,
): Promise<Result<T>> {
  return runCommand(runtime, async () => {
    const helper = findHelper(runtime, helperId);
    return helper.ok ? command(helper.value) : helper;
  });
}

async function commitHelper(runtime: Runtime, changedHelper: Helper): Promise<Result<Helper>> {
  const helper = { ...changedHelper, updatedAt: getTimestamp(runtime) };
  const helpers = upsertById(runtime.dataStore.getState().helpers, helper);
  const result = await commitChanges(runtime, { helpers });
  return result.ok ? createSuccess(helper) : result;
}

/** Commits `helper` unless its start or end date now excludes a closed or marked day. */
async function commitEmploymentChange(
  runtime: Runtime,
  oldHelper: Helper,
  helper: Helper,
): Promise<Result<Helper>> {
  const dateCheck = checkEmploymentDates(helper, runtime.dataStore.getState().closedRanges);
  if (!dateCheck.ok) return dateCheck;
  for (const range of listExcludedRanges(oldHelper, helper)) {
    const markedDates = await readMarkedDates(runtime, helper.id, range);
    if (!markedDates.ok) return markedDates;
    const [date] = markedDates.value;
    if (date) return createFailure({ code: 'excludesMarkedDay', date });
  }
  return commitHelper(runtime, helper);
}
