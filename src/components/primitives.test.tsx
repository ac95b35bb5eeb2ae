import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderComponent';
import { doublePressButton, pressButton } from '../../test/steps';
import { Button } from './Button';
import { Text } from './Text';

test.each([
  ['light', '#3d405b'],
  ['dark', '#f8f9fa'],
] as const)('the %s preference draws text in %s', async (preference, expectedColor) => {
  await renderComponent(<Text>Sample</Text>, preference);

  expect(screen.getByText('Sample')).toHaveStyle({ color: expectedColor });
});

describe('Button', () => {
  test('ignores a second press while its promise is pending', async () => {
    const onPress = jest.fn(async () => undefined);
    await renderComponent(<Button label="Save" onPress={onPress} />);

    await doublePressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press after its promise has settled', async () => {
    const onPress = jest.fn(async () => undefined);
    await renderComponent(<Button label="Save" onPress={onPress} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
