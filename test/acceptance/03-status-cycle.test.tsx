import { getChipText, listDotColors, pressStatusChip } from '../attendanceSteps';
import { createHelper } from '../builders';
import { renderApp } from '../renderApp';
import { openTab } from '../steps';

beforeEach(() =>
  renderApp({ helpers: [createHelper({ color: '#e5484d' })], currentDate: '2026-06-30' }),
);

test('taps on the status chip cycle through present, absent, leave and unmarked', async () => {
  const chipTexts = [];

  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    await pressStatusChip();
    chipTexts.push(getChipText());
  }

  expect(chipTexts).toEqual(['Present', 'Absent', 'Leave', 'Unmarked']);
});

test('the Calendar shows the dot only while the status is present', async () => {
  const dotColors = [];

  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    await openTab('Today');
    await pressStatusChip();
    await openTab('Calendar');
    dotColors.push(listDotColors('2026-06-30'));
  }

  expect(dotColors).toEqual([['#e5484d'], [], [], []]);
});
