import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createTestRuntime } from '../../test/createTestRuntime';
import { waitUntilIdle } from '../../test/renderApp';
import { doublePressButton, pressButton, selectOption, typeInField } from '../../test/steps';
import type { ThemePreference } from '../core/schema';
import { useDialogs } from '../hooks/useDialogs';
import { RuntimeContext } from '../hooks/useRuntime';
import { showToast } from '../state/toast';
import { Button } from './Button';
import { AmountField } from './fields/AmountField';
import { DateRangeField } from './fields/DateRangeField';
import { SelectField } from './fields/SelectField';
import { BottomSheet } from './overlays/BottomSheet';
import { OverlayHost } from './overlays/OverlayHost';
import { RepeatedTapGuard } from './overlays/RepeatedTapGuard';
import { Text } from './Text';
import { ThemeProvider } from './theme/ThemeProvider';

async function renderComponent(element: ReactNode, preference: ThemePreference = 'light') {
  const runtime = await createTestRuntime();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await render(
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <ThemeProvider preference={preference}>
          <OverlayHost>{element}</OverlayHost>
        </ThemeProvider>
      </RuntimeContext>
    </GestureHandlerRootView>,
  );
  await waitUntilIdle();
  return runtime;
}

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

describe('AmountField', () => {
  function AmountForm() {
    const [text, setText] = useState('');
    return <AmountField label="Amount" value={text} onChangeText={setText} />;
  }

  beforeEach(() => renderComponent(<AmountForm />));

  test('shows the amount that it understood', async () => {
    await typeInField('Amount', '100000');

    expect(screen.getByText('₹1,00,000.00')).toBeOnTheScreen();
  });

  test('shows no error while an amount is half typed', async () => {
    await fireEvent.changeText(screen.getByLabelText('Amount'), '1,00,0');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('names the cause of a refusal after a blur', async () => {
    await typeInField('Amount', '25.000');

    expect(screen.getByRole('alert')).toHaveTextContent(/2 decimals/);
  });
});

test('SelectField finds an option of a long list without its accent', async () => {
  const labels = [...'ABCDEFGHIKLMNOPQRSTUVWXYZ', 'José'];
  const onChange = jest.fn();
  await renderComponent(
    <SelectField
      label="Helper"
      options={labels.map((label) => ({ value: label, label }))}
      value="A"
      onChange={onChange}
    />,
  );

  await pressButton('Helper: A');
  await typeInField('Search', 'jose');
  await selectOption('José');

  expect(onChange).toHaveBeenCalledWith('José');
});

test('DateRangeField moves the end when the start is moved past it', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <DateRangeField
      value={{ startDate: '2026-06-01', endDate: '2026-06-05' }}
      onChange={onChange}
    />,
  );

  await pressButton('From: 1 Jun 2026');
  await pressButton('Wednesday, 10 June 2026');

  expect(onChange).toHaveBeenCalledWith({ startDate: '2026-06-10', endDate: '2026-06-10' });
});

describe('BottomSheet', () => {
  test.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])(
    'with unsaved changes and the answer "%s" closes %i times',
    async (answer, expectedCallCount) => {
      const onClose = jest.fn();
      await renderComponent(
        <BottomSheet title="Note" hasUnsavedChanges onClose={onClose}>
          {null}
        </BottomSheet>,
      );

      await pressButton('Close');
      await pressButton(answer);

      expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('announces its title to screen readers', async () => {
    await renderComponent(
      <BottomSheet title="Repayment" onClose={jest.fn()}>
        {null}
      </BottomSheet>,
    );

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Repayment');
  });

  test("Android's back button closes only the top sheet", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(
      <BottomSheet title="Advance" onClose={jest.fn()}>
        <SelectField
          label="Method"
          options={[{ value: 'cash', label: 'Cash' }]}
          value="cash"
          onChange={jest.fn()}
        />
      </BottomSheet>,
    );
    await pressButton('Method: Cash');

    // React Native calls the newest listener first.
    const [, newestListener] = addListener.mock.lastCall!;
    await act(newestListener);
    platform.restore();

    expect(screen.getByRole('header')).toHaveTextContent('Advance');
  });
});

test('a second confirmation request cancels the unanswered first one', async () => {
  const answers: boolean[] = [];
  function DeleteButton() {
    const { requestConfirmation } = useDialogs();
    async function confirmDeletion() {
      answers.push(await requestConfirmation({ title: 'Delete?', confirmLabel: 'Yes' }));
    }
    return <Button label="Delete" onPress={() => void confirmDeletion()} />;
  }
  await renderComponent(<DeleteButton />);

  await doublePressButton('Delete');
  await pressButton('Yes');

  expect(answers).toEqual([false, true]);
});

describe('RepeatedTapGuard', () => {
  function queryTouchBlocker() {
    return screen.queryByTestId('touch-blocker', { includeHiddenElements: true });
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    await render(<RepeatedTapGuard />);
  });

  test('keeps blocking while taps arrive 200 ms apart', async () => {
    await act(() => jest.advanceTimersByTime(200));
    await fireEvent.press(queryTouchBlocker()!);
    await act(() => jest.advanceTimersByTime(200));

    expect(queryTouchBlocker()).toBeOnTheScreen();
  });

  test('stops blocking after 300 ms without a tap', async () => {
    await act(() => jest.advanceTimersByTime(300));

    expect(queryTouchBlocker()).not.toBeOnTheScreen();
  });
});

describe('the toast', () => {
  test('is reachable while a sheet is open', async () => {
    const runtime = await renderComponent(
      <BottomSheet title="Note" onClose={jest.fn()}>
        {null}
      </BottomSheet>,
    );

    await act(() => showToast(runtime, { message: 'Saved', tone: 'info' }));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('disappears within five seconds', async () => {
    const runtime = await renderComponent(null);
    await act(() => showToast(runtime, { message: 'Saved', tone: 'info' }));

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
