// Each Jest preset runs its own platform's widget code.
import { Platform } from 'react-native';

import { createEntries, createHelper } from '../../test/builders';
import { readStoredDataset } from '../../test/createTestRuntime';
import { androidWidgetModule } from '../../test/homeScreen/androidWidgetModule';
import { createAndroidHomeScreen } from '../../test/homeScreen/createAndroidHomeScreen';
import { createIosHomeScreen } from '../../test/homeScreen/createIosHomeScreen';
import { createHomeScreen, setUpWidgets } from '../../test/homeScreen/setUpWidgets';

const JUNE_1 = '2026-06-01';

/** Returns the records of 1 June for helpers with these statuses, keyed by name. */
function createHousehold(statuses) {
  return {
    currentDate: JUNE_1,
    helpers: Object.keys(statuses).map((name) => createHelper({ id: name, name })),
    attendanceEntries: Object.entries(statuses)
      .filter(([, status]) => status !== 'unmarked')
      .flatMap(([name, status]) => createEntries(status, JUNE_1, JUNE_1, name)),
  };
}

async function createSeededHomeScreen(statuses) {
  const homeScreen = createHomeScreen();
  await setUpWidgets(homeScreen, createHousehold(statuses));
  return homeScreen;
}

test('the small widget shows the date, the currency symbol and present against total', async () => {
  const homeScreen = await createSeededHomeScreen({
    Asha: 'present',
    Meena: 'absent',
    Ravi: 'unmarked',
  });

  expect(homeScreen.readWidget('small').texts).toEqual(['Mon 1 Jun', '₹', '1 of 3', 'present']);
});

test('the medium widget shows four helpers and counts the others', async () => {
  const homeScreen = await createSeededHomeScreen({
    Asha: 'halfDay',
    Bina: 'holiday',
    Chitra: 'leave',
    Dev: 'unmarked',
    Esha: 'present',
    Farid: 'absent',
  });

  expect(homeScreen.readWidget('medium').texts).toEqual([
    ...['Mon 1 Jun', '2 of 6 present · +2 more', '₹'],
    ...['Asha', 'Half day', 'Bina', 'Holiday', 'Chitra', 'Leave', 'Dev', 'Unmarked'],
  ]);
});

test('each toggle’s label names its helper, status and action', async () => {
  const homeScreen = await createSeededHomeScreen({ Asha: 'present', Ravi: 'absent' });

  expect(homeScreen.readWidget('medium').accessibilityLabels).toEqual(
    expect.arrayContaining(['Asha, Present. Open Today', 'Ravi, Absent. Mark present']),
  );
});

test('overlapping taps all count', async () => {
  const homeScreen = await createSeededHomeScreen({
    Asha: 'unmarked',
    Meena: 'absent',
    Ravi: 'unmarked',
  });

  await Promise.all(['Asha', 'Meena', 'Ravi'].map((name) => homeScreen.pressToggle(name)));

  expect(homeScreen.readWidget('small').texts).toContain('3 of 3');
});

test('a half day that is tapped counts as present once', async () => {
  const homeScreen = await createSeededHomeScreen({ Asha: 'halfDay', Ravi: 'unmarked' });

  await homeScreen.pressToggle('Asha');

  expect(homeScreen.readWidget('small').texts).toContain('1 of 2');
});

describe.each(['small', 'medium'] as const)('the %s widget', (size) => {
  test('has an empty state', async () => {
    const homeScreen = await createSeededHomeScreen({});

    expect(homeScreen.readWidget(size).texts).toEqual(['No helpers yet', 'Tap to add one.']);
  });

  test('links to Today', async () => {
    const homeScreen = await createSeededHomeScreen({ Asha: 'unmarked' });

    expect(homeScreen.readWidget(size).url).toBe('wagenest://today');
  });

  test.each([
    ['light', '#ffffff'],
    ['dark', '#181b24'],
  ] as const)('uses the %s palette', async (theme, expectedColor) => {
    const homeScreen = await createSeededHomeScreen({ Asha: 'unmarked' });

    expect(homeScreen.readWidget(size, theme).backgroundColor).toBe(expectedColor);
  });
});

if (Platform.OS === 'android') {
  describe('the Android task handler', () => {
    let homeScreen;
    let services;

    beforeEach(async () => {
      homeScreen = createAndroidHomeScreen();
      services = await setUpWidgets(
        homeScreen,
        createHousehold({ Asha: 'unmarked', Ravi: 'present' }),
      );
    });

    test('an update on a later day shows that day with everyone unmarked', async () => {
      services.clock.setDate('2026-06-02');

      await homeScreen.sendEvent('WIDGET_UPDATE');

      expect(homeScreen.readWidget('small').texts).toEqual(['Tue 2 Jun', '₹', '0 of 2', 'present']);
    });

    test('a tap after midnight on yesterday’s widget marks the day of the tap', async () => {
      services.clock.setDate('2026-06-02', '00:10');

      await homeScreen.pressToggle('Asha');

      const { attendanceEntries } = await readStoredDataset(services);
      expect(attendanceEntries.at(-1)).toMatchObject({ helperId: 'Asha', date: '2026-06-02' });
    });

    test('a tap whose task is deferred past midnight marks the day of the tap', async () => {
      const tapTime = new Date('2026-06-01T18:00').getTime();
      services.clock.setDate('2026-06-02', '07:00');

      await homeScreen.sendEvent('WIDGET_CLICK', 'MARK_PRESENT', { helperId: 'Asha', tapTime });

      const { attendanceEntries } = await readStoredDataset(services);
      expect(attendanceEntries.at(-1)).toMatchObject({ helperId: 'Asha', date: '2026-06-01' });
    });

    test('a tap without a valid helperId stores nothing', async () => {
      const storedValues = new Map(services.keyValueStore.values);

      await homeScreen.sendEvent('WIDGET_CLICK', 'MARK_PRESENT', { helperId: 7 });

      expect(services.keyValueStore.values).toEqual(storedValues);
    });

    test('the widget asks to open the app when the storage is unreadable', async () => {
      services.keyValueStore.shouldFail = () => true;

      await homeScreen.sendEvent('WIDGET_ADDED');

      expect(homeScreen.readWidget('medium').texts).toContain('Open Wagenest');
    });

    test('the task resolves when the native module throws', async () => {
      jest.spyOn(console, 'error').mockImplementationOnce(() => {});
      androidWidgetModule.getWidgetInfo.mockRejectedValue(new Error('native failure'));
      androidWidgetModule.drawWidgetById.mockImplementation(() => {
        throw new Error('native failure');
      });

      await expect(homeScreen.sendEvent('WIDGET_UPDATE')).resolves.toBeUndefined();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('the iOS timeline', () => {
    let homeScreen;
    let services;

    beforeEach(async () => {
      homeScreen = createIosHomeScreen();
      services = await setUpWidgets(
        homeScreen,
        createHousehold({ Asha: 'unmarked', Ravi: 'present' }),
      );
    });

    test('the widget shows the new day at midnight, with everyone unmarked', () => {
      services.clock.setDate('2026-06-02', '00:00');

      expect(homeScreen.readWidget('small').texts).toEqual(['Tue 2 Jun', '₹', '0 of 2', 'present']);
    });

    test('a tap after midnight on yesterday’s entry marks the day of the tap', async () => {
      const staleEntry = homeScreen.getCurrentEntry();
      services.clock.setDate('2026-06-02', '00:10');

      await homeScreen.pressToggle('Asha', staleEntry);

      expect(await services.widgetBridge.readPendingActions()).toMatchObject([
        { date: '2026-06-02' },
      ]);
    });

    test('pending taps are read from every entry', async () => {
      await homeScreen.pressToggle('Asha');
      services.clock.setDate('2026-06-21');
      await homeScreen.pressToggle('Ravi');

      expect(await services.widgetBridge.readPendingActions()).toMatchObject([
        { helperId: 'Asha', date: '2026-06-01' },
        { helperId: 'Ravi', date: '2026-06-21' },
      ]);
    });

    test('the widget asks to open the app after 21 days', () => {
      services.clock.setDate('2026-06-22');

      expect(homeScreen.readWidget('medium').texts).toContain('Open Wagenest');
    });
  });
}
