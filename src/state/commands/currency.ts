import { getLoadedValue } from '../../core/appData';
import { getCurrencyExponent } from '../../core/money/currencies';
import { planCurrencyChange, type RoundedAmount } from '../../core/money/planCurrencyChange';
import { createSuccess, type Result } from '../../core/result';
import type { ProgressListener } from '../../storage/repository';
import { commitChanges } from '../commitChanges';
import { readMissingData } from '../loadData';
import { replaceAllData } from '../replaceAllData';
import { runCommand } from '../runCommand';
import type { Runtime } from '../runtime';

function hasSameExponent({ dataStore }: Runtime, currency: string): boolean {
  const oldCurrency = dataStore.getState().settings.currency;
  return getCurrencyExponent(currency) === getCurrencyExponent(oldCurrency);
}

/** Lists the amounts that `changeCurrency` would round. It changes nothing. */
export function listRoundedAmounts(
  runtime: Runtime,
  currency: string,
): Promise<Result<RoundedAmount[]>> {
  return runCommand(runtime, async () => {
    if (hasSameExponent(runtime, currency)) return createSuccess([]);

    const { settings, helpers } = runtime.dataStore.getState();
    const helperIds = helpers.map(({ id }) => id);
    const data = await readMissingData(runtime, { ledgerHelperIds: helperIds });
    if (!data.ok) return data;

    const adjustments = helperIds.flatMap(
      (id) => getLoadedValue(data.value.ledgers, id).adjustments,
    );
    const plan = planCurrencyChange({ settings, helpers, adjustments }, currency);
    return plan.ok ? createSuccess(plan.value.roundedAmounts) : plan;
  });
}

/** Keeps every face value. Saved records and payments keep their own currency. */
export function changeCurrency(
  runtime: Runtime,
  currency: string,
  onProgress?: ProgressListener,
): Promise<Result> {
  return runCommand(runtime, async () => {
    if (hasSameExponent(runtime, currency)) {
      const { settings } = runtime.dataStore.getState();
      return commitChanges(runtime, { settings: { ...settings, currency } });
    }

    // The ledgers can outnumber the keys of one atomic write, so all data is replaced instead.
    const dataset = await runtime.services.repository.readDataset();
    if (!dataset.ok) return dataset;
    const plan = planCurrencyChange(dataset.value, currency);
    if (!plan.ok) return plan;
    const newDataset = { ...dataset.value, ...plan.value.newData };
    return replaceAllData(runtime, newDataset, { keepPendingActions: true, onProgress });
  });
}
