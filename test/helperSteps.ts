import { screen } from '@testing-library/react-native';

import { openTab, pickDate, pressButton, toggleSwitch } from './steps';

export async function openNewHelperForm() {
  await openTab('Helpers');
  await pressButton('Add a helper');
}

/** Opens Helper Detail from the Helpers tab, also for an archived helper. */
export async function openHelperDetail(name = 'Asha') {
  const cardName = new RegExp(`^${name},`);
  await openTab('Helpers');
  if (!screen.queryByRole('button', { name: cardName })) await toggleSwitch('Show archived');
  await pressButton(cardName);
}

export async function openEditHelperForm(name = 'Asha') {
  await openHelperDetail(name);
  await pressButton('Edit');
}

/** Completes the sheet that opens when changed pay terms are saved. */
export async function confirmEffectiveDate(effectiveDate: string) {
  await pickDate('First day of the new pay', effectiveDate);
  await pressButton('Save new pay');
}
