// Steps for Asha's Helper Detail and the screens that it opens.
import { screen, within } from '@testing-library/react-native';

import { createHelper } from './builders';
import type { TestOptions } from './createTestRuntime';
import { openHelperDetail } from './helperSteps';
import { renderApp } from './renderApp';
import { pressButton, selectOption, typeInField } from './steps';

/** `helpers` defaults to the one of `createHelper`. */
export async function renderHelperDetail(options: TestOptions = {}) {
  const app = await renderApp({ helpers: [createHelper()], ...options });
  await openHelperDetail();
  return app;
}

export async function renderClosePeriod(options: TestOptions = {}) {
  const app = await renderHelperDetail(options);
  await pressButton('Close period');
  return app;
}

export async function addAdjustment(kind: 'Advance' | 'Bonus' | 'Deduction', amountText: string) {
  await pressButton('Add an advance, bonus or deduction');
  await selectOption(kind);
  await typeInField('Amount', amountText);
  await pressButton('Save');
}

/** Closes with the defaults, and ends on the saved record. */
export async function closeNextPeriod() {
  await pressButton('Close period');
  await pressButton('Close & save');
}

/** Returns the large figure of the hero card with `testID`. */
export function getFigure(testID: 'pay-estimate' | 'net-pay' | 'record-summary') {
  return within(screen.getByTestId(testID)).getAllByText(/^\D[\d,.]+$/)[0];
}
