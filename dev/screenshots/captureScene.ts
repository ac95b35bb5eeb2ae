import path from 'node:path';
import type { Browser, Page, ViewportSize } from 'playwright-core';

import type { Scene } from './scene';

interface CaptureOptions {
  serverUrl: string;
  viewport: ViewportSize;
  scale: number;
  outputDirectory: string;
}

// The first load includes Metro's build of the bundle.
const LOAD_TIMEOUT_MS = 240_000;
const STEP_TIMEOUT_MS = 30_000;
const ANIMATION_WAIT_MS = 900;
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

async function openPage(browser: Browser, { viewport, scale }: CaptureOptions): Promise<Page> {
  const page = await browser.newPage({ viewport, deviceScaleFactor: scale, colorScheme: 'light' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Disconnects Fast Refresh, so that saving a file does not reload a scene in progress.
  await page.routeWebSocket(/.*/, () => undefined);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

async function loadScene(page: Page, scene: Scene, serverUrl: string): Promise<void> {
  const url = new URL(serverUrl);
  url.searchParams.set('sample', scene.sample ?? 'empty');
  if (scene.date) url.searchParams.set('date', scene.date);

  await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('tab').or(page.getByRole('button')).first().waitFor();
  await scene.prepare?.(page);
}

/** Saves `scene` in both themes, even after a failed step. Returns the errors that occurred. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  options: CaptureOptions,
): Promise<string[]> {
  const errors: string[] = [];
  const page = await openPage(browser, options);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  await loadScene(page, scene, options.serverUrl).catch((error) => errors.push(String(error)));

  const { width, height } = options.viewport;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    const fileName = `${scene.name}-${width}x${height}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(options.outputDirectory, fileName) });
  }
  await page.close();
  return errors;
}
