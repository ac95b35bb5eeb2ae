import { screen } from '@testing-library/react-native';

import { createHelper, INDIAN_LOCALE } from '../../../test/builders';
import { readStoredDataset } from '../../../test/createTestRuntime';
import { isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { renderApp } from '../../../test/renderApp';
import { renderSettings, selectCurrency } from '../../../test/settingsSteps';
import { pressButton, selectOption, typeInField } from '../../../test/steps';

async function readStoredSettings(services) {
  return (await readStoredDataset(services)).settings;
}

test.each([
  ['Sunday', { weekStart: 0 }],
  ['Dark', { themePreference: 'dark' }],
])('choosing %s is stored', async (optionName, expectedSettings) => {
  const services = await renderSettings();
  await selectOption(optionName);
  expect(await readStoredSettings(services)).toMatchObject(expectedSettings);
});

describe('currency', () => {
  test("defaults to the device's", async () => {
    await renderSettings({ locale: { ...INDIAN_LOCALE, currencyCode: 'PHP' } });
    expect(screen.getByText('Philippine Peso · PHP · ₱')).toBeOnTheScreen();
  });

  test('changes without a question when nothing is rounded', async () => {
    await renderSettings({ helpers: [createHelper({ rate: 500_00 })] });
    await selectCurrency('JPY');
    expect(screen.getByText('Yen · JPY · ¥')).toBeOnTheScreen();
  });

  test('shows an amount that would be rounded', async () => {
    await renderSettings({ helpers: [createHelper({ rate: 500_50 })] });
    await selectCurrency('JPY');
    expect(screen.getByLabelText("Asha's rate: ¥501, Rounded from ₹500.50")).toBeOnTheScreen();
  });

  test.each([
    ['Round and use JPY', 501],
    ['Cancel', 500_50],
  ])('"%s" leaves the stored rate at %i', async (buttonName, expectedRate) => {
    const services = await renderSettings({ helpers: [createHelper({ rate: 500_50 })] });
    await selectCurrency('JPY');
    await pressButton(buttonName);
    expect((await readStoredDataset(services)).helpers[0].rate).toBe(expectedRate);
  });

  test('names the helper whose rate would be too large', async () => {
    await renderSettings({ helpers: [createHelper({ rate: 10_000_000_000 })] });
    await selectCurrency('KWD');
    expect(screen.getByText(/^Asha's rate is too large for KWD/)).toBeOnTheScreen();
  });

  test('changed in the first helper form applies to the rate that was already typed', async () => {
    const { services } = await renderApp();
    await pressButton('Add a helper');
    await typeInField('Name', 'Asha');
    await typeInField(/^Rate per/, '500');
    await selectCurrency('KWD');
    await pressButton('Save');
    expect((await readStoredDataset(services)).helpers[0].rate).toBe(500_000);
  });
});

describe('employer name', () => {
  async function typeEmployerName(text) {
    await pressButton(/^Employer name/);
    await typeInField('Your name or business', text);
  }

  test('is stored trimmed', async () => {
    const services = await renderSettings();
    await typeEmployerName(' Meera Iyer ');
    await pressButton('Save');
    expect((await readStoredSettings(services)).employerName).toBe('Meera Iyer');
  });

  test('over 60 characters shows an error beside the field', async () => {
    await renderSettings();
    await typeEmployerName('M'.repeat(61));
    await pressButton('Save');
    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
  });

  test('stays in the field after a failed write', async () => {
    const services = await renderSettings();
    services.keyValueStore.shouldFail = isWriteCall;
    await typeEmployerName('Meera');
    await pressButton('Save');
    expect(screen.getByLabelText('Your name or business')).toHaveDisplayValue('Meera');
  });

  test('is not discarded without a question', async () => {
    await renderSettings();
    await typeEmployerName('Meera');
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
