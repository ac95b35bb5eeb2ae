import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  getChipText,
  getDayCell,
  listDotColors,
  markDayCell,
  openAttendanceSheet,
  pressDayCell,
  pressStatusChip,
} from '../../../test/attendanceSteps';
import { createEntries, createHelper, createSettings } from '../../../test/builders';
import type { TestOptions } from '../../../test/createTestRuntime';
import { renderApp, waitUntilIdle } from '../../../test/renderApp';
import { openLink, openTab, pressButton, selectOption, typeInField } from '../../../test/steps';

const DATE = '2026-06-10';

/** Returns "Helper 1" with the colour #000001, and so on, all present on `DATE`. */
function createPresentHelpers(helperCount: number) {
  const helpers = Array.from({ length: helperCount }, (_, index) => {
    const id = String(index + 1);
    return createHelper({ id, name: `Helper ${id}`, color: `#${id.padStart(6, '0')}` });
  });
  return {
    helpers,
    attendanceEntries: helpers.flatMap(({ id }) => createEntries('present', DATE, DATE, id)),
  };
}

async function renderCalendar(options: TestOptions = {}) {
  const app = await renderApp({
    helpers: [createHelper({ startDate: '2026-04-01' })],
    currentDate: '2026-06-18',
    ...options,
  });
  await openTab('Calendar');
  return app;
}

async function swipeMonth(translationX: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await waitUntilIdle();
}

describe('a day cell', () => {
  test('shows at most four dots', async () => {
    await renderCalendar(createPresentHelpers(6));

    expect(listDotColors(DATE)).toEqual(['#000001', '#000002', '#000003', '#000004']);
  });

  test('counts the helpers beyond four', async () => {
    await renderCalendar(createPresentHelpers(6));

    expect(within(getDayCell(DATE)).getByText('+2')).toBeOnTheScreen();
  });

  test('shows only the helpers whose chips are selected', async () => {
    await renderCalendar(createPresentHelpers(6));

    await pressButton('Helper 1');
    await pressButton('Helper 3');

    expect(listDotColors(DATE)).toEqual(['#000001', '#000003']);
  });

  test('shows a half day as an unfilled dot', async () => {
    await renderCalendar({ attendanceEntries: createEntries('halfDay', DATE) });

    expect(listDotColors(DATE)).toEqual(['transparent']);
  });

  test('names a holiday on which nobody worked', async () => {
    await renderCalendar({ attendanceEntries: createEntries('holiday', DATE) });

    expect(getDayCell(DATE)).toHaveAccessibleName('Wednesday, 10 June 2026, 0 present, Holiday');
  });

  test('is disabled in the future', async () => {
    await renderCalendar();

    expect(getDayCell('2026-06-19')).toBeDisabled();
  });
});

describe('the legend', () => {
  test('explains an icon that the month shows', async () => {
    await renderCalendar({ attendanceEntries: createEntries('holiday', DATE) });

    expect(screen.getByText('Holiday', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('omits an icon that the month does not show', async () => {
    await renderCalendar({ attendanceEntries: createEntries('absent', DATE) });

    expect(screen.queryByText('Holiday', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the month', () => {
  test.each([
    [0, 'Sun'],
    [1, 'Mon'],
  ] as const)('with weekStart %i begins its weeks on %s', async (weekStart, expectedName) => {
    await renderCalendar({ settings: createSettings({ weekStart }) });

    const [firstName] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
    expect(firstName).toHaveTextContent(expectedName);
  });

  test('goes back with the arrow and loads its dots', async () => {
    await renderCalendar({ attendanceEntries: createEntries('present', '2026-05-20') });

    await pressButton('Previous month');

    expect(listDotColors('2026-05-20')).toEqual(['#e5484d']);
  });

  test('goes back with a swipe to the right', async () => {
    await renderCalendar();

    await swipeMonth(120);

    expect(screen.getByText('May 2026')).toBeOnTheScreen();
  });

  test('does not go into the future with a swipe to the left', async () => {
    await renderCalendar();

    await swipeMonth(-120);

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });

  test('jumps to another year in three taps', async () => {
    await renderCalendar();

    await pressButton(/choose month and year$/);
    await selectOption('2021');
    await selectOption('March 2021');

    expect(screen.getByText('March 2021')).toBeOnTheScreen();
  });

  test('loads on a retry after a failed read', async () => {
    const { services } = await renderCalendar({ helpers: [createHelper()] });
    services.keyValueStore.shouldFail = () => true;
    await pressButton('Previous month');
    services.keyValueStore.shouldFail = () => false;

    await pressButton('Try again');

    expect(getDayCell('2026-05-20')).toHaveAccessibleName('Wednesday, 20 May 2026, 0 present');
  });
});

describe('the day sheet', () => {
  test('edits a day more than 60 days back', async () => {
    await renderCalendar();
    await pressButton('Previous month');
    await pressButton('Previous month');

    await pressDayCell('2026-04-01');
    await pressStatusChip();
    await pressButton('Close');

    expect(listDotColors('2026-04-01')).toEqual(['#e5484d']);
  });

  test('lists a helper whose chip is not selected', async () => {
    await renderCalendar(createPresentHelpers(2));
    await pressButton('Helper 1');

    await pressDayCell(DATE);

    expect(getChipText('Helper 2')).toBe('Present');
  });

  test('lists an archived helper on a day that they worked', async () => {
    await renderCalendar({
      helpers: [createHelper({ archived: true, endDate: DATE })],
      attendanceEntries: createEntries('present', DATE),
    });

    await pressDayCell(DATE);

    expect(getChipText()).toBe('Present');
  });

  test('closes when a widget opens Today', async () => {
    await renderCalendar();
    await pressDayCell(DATE);

    await openLink('wagenest://today');

    expect(screen.getByRole('header', { name: 'Today' })).toBeOnTheScreen();
  });

  test('can keep a typed note when a widget opens Today', async () => {
    await renderCalendar();
    await pressDayCell(DATE);
    await openAttendanceSheet();
    await typeInField('Note', 'Came late');

    await openLink('wagenest://today');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Came late');
  });
});

describe('the grid', () => {
  test("counts each status in a helper's row", async () => {
    await renderCalendar({
      helpers: [createHelper({ weeklyOff: 0 })],
      attendanceEntries: [
        ...createEntries('present', '2026-06-01', '2026-06-06'),
        ...createEntries('absent', DATE),
      ],
    });

    await selectOption('Grid');

    expect(
      screen.getByRole('button', { name: 'Asha, Present: 6, Absent: 1, Unmarked: 9' }),
    ).toBeOnTheScreen();
  });

  test("edits a day through the helper's month", async () => {
    await renderCalendar();
    await selectOption('Grid');

    await pressButton('Asha, Unmarked: 18');
    await markDayCell(DATE, 'Leave');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Asha, Leave: 1, Unmarked: 17' })).toBeOnTheScreen();
  });

  test('mounts fewer than 30 rows for 600 helpers', async () => {
    await renderCalendar(createPresentHelpers(600));

    await selectOption('Grid');

    expect(screen.getAllByLabelText(/^Helper \d+, Present: 1/).length).toBeLessThan(30);
  });
});
