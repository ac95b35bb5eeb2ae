import type { Result } from '../../core/result';
import type { Ledger } from '../../core/schema';
import { commitChanges } from '../commitChanges';
import { readLedger } from '../loadData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

/** Runs a command that changes one helper's ledger and nothing else. */
export function updateLedger(
  runtime: Runtime,
  helperId: string,
  changeLedger: (ledger: Ledger) => Result<Ledger>,
): Promise<Result> {
  return runCommand(runtime, async () => {
    const ledger = await readLedger(runtime, helperId);
    if (!ledger.ok) return ledger;
    const changedLedger = changeLedger(ledger.value);
    if (!changedLedger.ok) return changedLedger;
    return commitChanges(runtime, { ledgers: [changedLedger.value] });
  });
}
