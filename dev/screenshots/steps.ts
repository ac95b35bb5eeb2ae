import type { Locator, Page } from 'playwright-core';

import type { TabParamList } from '../../src/navigation/routes';

type TextMatcher = string | RegExp;

/** Returns the last match, because sheets and dialogs come after the screen that they cover. */
function findControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: TextMatcher,
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  await findControl(page, 'tab', name).click();
}

export async function pressButton(page: Page, name: TextMatcher): Promise<void> {
  await findControl(page, 'button', name).click();
}

/** Opens the tab, then presses each of `buttonNames` in order. */
export async function openScreen(
  page: Page,
  tabName: keyof TabParamList,
  ...buttonNames: TextMatcher[]
): Promise<void> {
  await openTab(page, tabName);
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}

export async function longPressButton(page: Page, name: TextMatcher): Promise<void> {
  await findControl(page, 'button', name).click({ delay: 900 });
}

export async function selectOption(page: Page, name: TextMatcher): Promise<void> {
  await findControl(page, 'radio', name).click();
}

export async function toggleSwitch(page: Page, name: TextMatcher): Promise<void> {
  await findControl(page, 'switch', name).click();
}

export async function typeInField(page: Page, label: TextMatcher, text: string): Promise<void> {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .last()
    .fill(text);
}

/** Scrolls until `text` is at the top of its scroll view. */
export async function scrollToText(page: Page, text: TextMatcher): Promise<void> {
  const target = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await target.evaluate((element) => element.scrollIntoView());
}
