// User actions on the app that renderApp has mounted. Each step waits until the app is idle.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { formatDate } from '../src/core/dates/formatDate';
import { waitUntilIdle } from './renderApp';

type TextMatcher = string | RegExp;

async function pressControl(role: string, name: TextMatcher) {
  await fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  await waitUntilIdle();
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function pressButton(name: TextMatcher) {
  return pressControl('button', name);
}

/** Presses the button, then the one with the same `name` in the confirmation that it opens. */
export async function confirmAction(name: string) {
  await pressButton(name);
  await pressButton(name);
}

export function selectOption(name: TextMatcher) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: TextMatcher) {
  return pressControl('switch', name);
}

export function toggleCheckbox(name: TextMatcher) {
  return pressControl('checkbox', name);
}

export async function longPressButton(name: TextMatcher) {
  await fireEvent(screen.getByRole('button', { name }), 'longPress');
  await waitUntilIdle();
}

/** Delivers both presses before React renders or a promise settles. */
export async function doublePressButton(name: TextMatcher) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await waitUntilIdle();
}

/** Replaces the field's text and leaves the field. */
export async function typeInField(label: TextMatcher, text: string) {
  const input = screen.getByLabelText(label);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
  await waitUntilIdle();
}

export function getDayCellName(date: string) {
  return new RegExp(`^${formatDate(date, 'full')}`);
}

/** Opens the date field named `label`, steps to the month of `date` and picks it. */
export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  const dayName = getDayCellName(date);
  while (!screen.queryByRole('button', { name: dayName })) {
    const { accessibilityLabel } = screen.getByLabelText(/choose month and year$/).props;
    const [visibleMonth] = accessibilityLabel.split(',');
    const isDateLater = new Date(date) > new Date(`15 ${visibleMonth}`);
    await pressButton(isDateLater ? 'Next month' : 'Previous month');
  }
  await pressButton(dayName);
}

/** Delivers `url` as the system does when a widget is tapped while the app runs. */
export async function openLink(url: string) {
  await act(() => DeviceEventEmitter.emit('url', { url }));
  await waitUntilIdle();
}
