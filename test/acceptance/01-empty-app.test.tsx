import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton } from '../steps';

test('a fresh install opens on Today with "No helpers yet"', async () => {
  await renderApp();

  expect(screen.getByRole('header', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('No helpers yet')).toBeOnTheScreen();
});

test('the button of the empty state opens Helper Form', async () => {
  await renderApp();

  await pressButton('Add a helper');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
