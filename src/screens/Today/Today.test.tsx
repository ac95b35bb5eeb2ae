import { act, screen } from '@testing-library/react-native';

import { getChipText, pressStatusChip } from '../../../test/attendanceSteps';
import { createEntries, createHelper } from '../../../test/builders';
import { failNthWrite, isWriteCall } from '../../../test/fakes/createMemoryKeyValueStore';
import { renderApp, restartApp, waitUntilIdle } from '../../../test/renderApp';
import { doublePressButton, pressButton } from '../../../test/steps';

const ASHA = createHelper({ location: 'Flat 2' });
const BINA = createHelper({ id: 'bina', name: 'Bina', location: 'flat 2' });
const CHETAN = createHelper({ id: 'chetan', name: 'Chetan', location: 'Shop' });
const HELPERS = [ASHA, BINA, CHETAN];
const TUESDAY = 2;

function listRows() {
  return screen.queryAllByTestId(/^attendance-row-/);
}

function listChipTexts() {
  return HELPERS.map((helper) => getChipText(helper.name));
}

describe('the list', () => {
  test('leaves out archived helpers', async () => {
    await renderApp({ helpers: [ASHA, { ...BINA, archived: true, endDate: '2026-06-30' }] });

    expect(listRows()).toHaveLength(1);
  });

  test('says so when every helper is archived', async () => {
    await renderApp({ helpers: [{ ...ASHA, archived: true, endDate: '2026-06-15' }] });

    expect(screen.getByText('No active helpers')).toBeOnTheScreen();
  });

  test('is filtered by a location, whatever its letter case', async () => {
    await renderApp({ helpers: HELPERS });

    await pressButton('Flat 2');

    expect(listRows().map((row) => row.props.testID)).toEqual([
      'attendance-row-helper-1',
      'attendance-row-bina',
    ]);
  });
});

describe('a tap on a status chip', () => {
  test('updates the summary', async () => {
    await renderApp({ helpers: HELPERS });

    await pressStatusChip();

    expect(screen.getByLabelText('1 of 3 present')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    await renderApp({ helpers: HELPERS });
    await pressStatusChip();

    await restartApp();

    expect(getChipText()).toBe('Present');
  });

  test('renders only the tapped row again', async () => {
    await renderApp({ helpers: HELPERS });
    // Each render of a row creates new child elements, so their identity reveals a render.
    const previousChildren = listRows().map((row) => row.props.children);

    await pressStatusChip('Bina');

    const wasRendered = listRows().map(
      (row, index) => row.props.children !== previousChildren[index],
    );
    expect(wasRendered).toEqual([false, true, false]);
  });

  test('counts each of two rapid taps', async () => {
    await renderApp({ helpers: HELPERS });

    await doublePressButton('Asha: Unmarked');

    expect(getChipText()).toBe('Absent');
  });

  test('shows the error toast when the write fails', async () => {
    const { services } = await renderApp({ helpers: HELPERS });
    services.keyValueStore.shouldFail = isWriteCall;

    await pressStatusChip();

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  test.each([1, 2])(
    'rolls back only tap %i of two rapid taps when its write fails',
    async (failingWriteNumber) => {
      const { services } = await renderApp({ helpers: HELPERS });
      failNthWrite(services.keyValueStore, failingWriteNumber);

      await doublePressButton('Asha: Unmarked');

      expect(getChipText()).toBe('Present');
    },
  );
});

describe('Mark all present', () => {
  test('keeps a status that is already marked', async () => {
    await renderApp({ helpers: HELPERS, attendanceEntries: createEntries('leave', '2026-06-30') });

    await pressButton('Mark all present');

    expect(listChipTexts()).toEqual(['Leave', 'Present', 'Present']);
  });

  test('marks only the selected location', async () => {
    await renderApp({ helpers: HELPERS });
    await pressButton('Shop');

    await pressButton('Mark all present');

    await pressButton('All locations');
    expect(listChipTexts()).toEqual(['Unmarked', 'Unmarked', 'Present']);
  });

  test('names the helper that it skipped for a weekly off', async () => {
    await renderApp({ helpers: [ASHA, { ...BINA, weeklyOff: TUESDAY }, CHETAN] });

    await pressButton('Mark all present');

    expect(
      screen.getByText('2 helpers marked present. Skipped Bina (weekly off).'),
    ).toBeOnTheScreen();
  });

  test('is reverted by Undo, also after a double tap', async () => {
    await renderApp({
      helpers: HELPERS,
      attendanceEntries: createEntries('present', '2026-06-30'),
    });
    await doublePressButton('Mark all present');

    await pressButton('Undo');

    expect(listChipTexts()).toEqual(['Present', 'Unmarked', 'Unmarked']);
  });
});

describe('the date arrows', () => {
  test('do not reach a future day', async () => {
    await renderApp({ helpers: HELPERS });

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('stop 60 days back', async () => {
    await renderApp({ helpers: [ASHA] });

    while (screen.queryByRole('button', { name: 'Previous day', disabled: false })) {
      await pressButton('Previous day');
    }

    expect(screen.getByText('Friday, 1 May 2026')).toBeOnTheScreen();
  });

  test("show the earlier day's status", async () => {
    await renderApp({ helpers: HELPERS, attendanceEntries: createEntries('absent', '2026-06-29') });

    await pressButton('Previous day');

    expect(getChipText()).toBe('Absent');
  });

  test('leave today unmarked when an earlier day is marked', async () => {
    await renderApp({ helpers: HELPERS });
    await pressButton('Previous day');
    await pressStatusChip();

    await pressButton(/^Back to today/);

    expect(getChipText()).toBe('Unmarked');
  });

  test('offer a retry when the earlier day cannot be read', async () => {
    const { services } = await renderApp({
      helpers: HELPERS,
      attendanceEntries: createEntries('absent', '2026-06-14'),
      currentDate: '2026-06-15',
    });
    services.keyValueStore.shouldFail = () => true;
    await pressButton('Previous day');
    services.keyValueStore.shouldFail = () => false;

    await pressButton('Try again');

    expect(getChipText()).toBe('Absent');
  });
});

describe('a day before the start date', () => {
  beforeEach(async () => {
    await renderApp({ helpers: [createHelper({ startDate: '2026-06-30' })] });
    await pressButton('Previous day');
    await pressStatusChip();
  });

  test('is marked after the start date is moved back', async () => {
    await pressButton('Move start date');

    expect(getChipText()).toBe('Present');
  });

  test('stays outside employment when the prompt is cancelled', async () => {
    await pressButton('Cancel');

    expect(getChipText()).toBe('Not employed');
  });
});

describe('a new day', () => {
  const MS_FROM_10_AM_TO_MIDNIGHT = 14 * 60 * 60 * 1000;

  test('is shown at midnight while the app is open', async () => {
    const { services } = await renderApp({ helpers: HELPERS });

    services.clock.setDate('2026-07-01', '00:00');
    await act(() => jest.advanceTimersByTime(MS_FROM_10_AM_TO_MIDNIGHT));
    await waitUntilIdle();

    expect(screen.getByText('Wednesday, 1 July 2026')).toBeOnTheScreen();
  });

  test('starts unmarked after a return to the foreground', async () => {
    const { services } = await renderApp({ helpers: HELPERS });
    await pressStatusChip();

    services.clock.setDate('2026-07-01', '07:00');
    await act(() => services.appLifecycle.enterForeground());
    await waitUntilIdle();

    expect(getChipText()).toBe('Unmarked');
  });
});
