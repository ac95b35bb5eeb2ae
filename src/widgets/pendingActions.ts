import type { AppData } from '../core/appData';
import { findDayLock } from '../core/attendance/attendanceRules';
import { getLocalDate } from '../core/dates/calendar';
import { indexHelpers } from '../core/helpers/helperLists';
import { type Result, SUCCESS } from '../core/result';
import { type IsoDate, parsePendingActions, type PendingAction } from '../core/schema';
import { commitAttendanceEdits } from '../state/commands/attendance';
import { commitChanges } from '../state/commitChanges';
import { readMissingData } from '../state/loadData';
import { runCommand } from '../state/runCommand';
import type { Runtime } from '../state/runtime';
import { showToast } from '../state/toast';
import { describeSkippedActions, type SkipCause } from './describeSkippedActions';

/** Stores a tap for the date of `tapTime`, which can be later than the date that the widget shows. */
export function appendPendingAction(
  runtime: Runtime,
  helperId: string,
  tapTime = runtime.services.clock.getNow(),
): Promise<Result> {
  const action: PendingAction = {
    id: runtime.services.createId(),
    helperId,
    date: getLocalDate(tapTime),
    status: 'present',
    createdAt: tapTime.toISOString(),
  };
  return runCommand(runtime, () => {
    const { pendingActions } = runtime.dataStore.getState();
    return commitChanges(runtime, {
      pendingActions: { ...pendingActions, actions: [...pendingActions.actions, action] },
    });
  });
}

/**
 * Applies the stored taps and those that the widget holds, each exactly once. Rejects when the
 * widget bridge does. Call it only from a task of the command queue.
 */
export async function drainPendingActions(runtime: Runtime): Promise<Result> {
  const items = await runtime.services.widgetBridge.readPendingActions();
  const bridgeActions = parsePendingActions(items);
  const { actions: storedActions, appliedActionIds } = runtime.dataStore.getState().pendingActions;
  const actions = [...storedActions, ...bridgeActions].filter(
    ({ id }) => !appliedActionIds.includes(id),
  );
  if (actions.length === 0) return SUCCESS;

  const data = await readMissingData(runtime, { dates: actions.map(({ date }) => date) });
  if (!data.ok) return data;
  const { edits, skipCauses } = planEdits(data.value, actions, runtime.services.clock.getNow());

  // The widget keeps its taps until the next snapshot is published, and that can fail. Storing
  // their ids in the same write as the attendance prevents a second application.
  const result = await commitAttendanceEdits(runtime, edits, {
    pendingActions: { actions: [], appliedActionIds: bridgeActions.map(({ id }) => id) },
  });
  if (result.ok && skipCauses.length > 0) {
    showToast(runtime, { message: describeSkippedActions(skipCauses), tone: 'error' });
  }
  return result;
}

function planEdits(
  data: AppData,
  actions: readonly PendingAction[],
  now: Date,
): { edits: PendingAction[]; skipCauses: SkipCause[] } {
  const edits: PendingAction[] = [];
  const skipCauses: SkipCause[] = [];
  for (const action of actions) {
    if (isSuperseded(data, action, now)) continue;
    const skipCause = findSkipCause(data, action, getLocalDate(now));
    if (skipCause) skipCauses.push(skipCause);
    else edits.push(action);
  }
  return { edits, skipCauses };
}

/** True when the day was edited between the tap and `now`, which a failed drain makes possible. */
function isSuperseded(
  data: AppData,
  { helperId, date, createdAt }: PendingAction,
  now: Date,
): boolean {
  const entry = data.attendanceDays.get(date)?.entries.get(helperId);
  if (!entry || !createdAt) return false;
  const editTime = new Date(entry.updatedAt);
  return new Date(createdAt) < editTime && editTime <= now;
}

function findSkipCause(
  { helpers, closedRanges }: AppData,
  { helperId, date }: PendingAction,
  currentDate: IsoDate,
): SkipCause | null {
  const helper = indexHelpers(helpers).get(helperId);
  if (!helper) return 'helperNotFound';
  return findDayLock(helper, date, { closedRanges, currentDate })?.code ?? null;
}
