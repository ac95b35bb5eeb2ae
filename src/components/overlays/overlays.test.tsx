import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { doublePressButton, pressButton } from '../../../test/steps';
import { useDialogs } from '../../hooks/useDialogs';
import { showToast } from '../../state/toast';
import { Button } from '../Button';
import { SelectField } from '../fields/SelectField';
import { BottomSheet } from './BottomSheet';
import { RepeatedTapGuard } from './RepeatedTapGuard';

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
