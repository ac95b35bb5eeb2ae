// Steps and queries for attendance rows, the attendance sheet and month grids.
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getDayCellName, longPressButton, pressButton, selectOption } from './steps';

function getChipName(helperName: string) {
  return new RegExp(`^${helperName}: `);
}

/** Returns the word that the helper's status chip shows. */
export function getChipText(helperName = 'Asha') {
  const chip = screen.getByRole('button', { name: getChipName(helperName) });
  return within(chip).getByText(/\w/).props.children;
}

export function pressStatusChip(helperName = 'Asha') {
  return pressButton(getChipName(helperName));
}

export function openAttendanceSheet(helperName = 'Asha') {
  return longPressButton(getChipName(helperName));
}

/** Selects a status in the open attendance sheet and saves it. */
export async function saveStatus(statusLabel: string) {
  await selectOption(statusLabel);
  await pressButton('Save');
}

export function getDayCell(date: string) {
  return screen.getByRole('button', { name: getDayCellName(date) });
}

export function pressDayCell(date: string) {
  return pressButton(getDayCellName(date));
}

/** Works in one helper's month grid. */
export async function markDayCell(date: string, statusLabel: string) {
  await pressDayCell(date);
  await saveStatus(statusLabel);
}

export function listDotColors(date: string) {
  const dots = within(getDayCell(date)).queryAllByTestId('presence-dot');
  return dots.map((dot) => StyleSheet.flatten(dot.props.style).backgroundColor);
}
