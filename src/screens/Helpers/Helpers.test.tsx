import { screen } from '@testing-library/react-native';

import { createHelper } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, toggleSwitch, typeInField } from '../../../test/steps';

const HELPERS = [
  createHelper({ id: 'jose', name: 'José', category: 'Driver', location: 'Flat 2' }),
  createHelper({ id: 'asha', name: 'Asha', category: 'Cook' }),
  createHelper({
    id: 'ravi',
    name: 'Ravi',
    category: 'Guard',
    archived: true,
    endDate: '2026-06-15',
  }),
];

function listVisibleNames() {
  return screen
    .queryAllByRole('button', { name: / a day/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

beforeEach(async () => {
  await renderApp({ helpers: HELPERS });
  await openTab('Helpers');
});

test('lists the active helpers by name', () => {
  expect(listVisibleNames()).toEqual(['Asha', 'José']);
});

test('"Show archived" adds the archived helpers', async () => {
  await toggleSwitch('Show archived');
  expect(listVisibleNames()).toContain('Ravi');
});

test.each([
  ['name without its case or accent', 'JOSE ', ['José']],
  ['category', 'cook', ['Asha']],
  ['location', 'flat 2', ['José']],
])('finds a helper by %s', async (_description, query, expectedNames) => {
  await typeInField('Search helpers', query);
  expect(listVisibleNames()).toEqual(expectedNames);
});

test('a search that matches only an archived helper says how to see them', async () => {
  await typeInField('Search helpers', 'ravi');
  expect(screen.getByText('Turn on Show archived to see 1 helper.')).toBeOnTheScreen();
});

test('clearing the search lists everyone again', async () => {
  await typeInField('Search helpers', 'nobody');
  await pressButton('Clear search');
  expect(listVisibleNames()).toEqual(['Asha', 'José']);
});
