import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewSettings';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

interface OpenAppOptions extends Partial<PreviewSettings> {
  /** Names of files in `dev/samples/sets`. */
  samples?: string[];
}

/** Opens Home. The store account owns Lifetime unless `purchasedAt` is null. */
export async function openApp(page: Page, { samples = [], ...settings }: OpenAppOptions = {}) {
  const state = { purchasedAt: '2027-01-02T10:00:00Z', ...settings };
  await page.addInitScript(
    settingsJson => {
      // Sandboxed frames have no storage, and a reload must keep what the stand-ins have changed.
      if (window === window.top) localStorage.previewSettings ??= settingsJson;
    },
    JSON.stringify({ state, version: 0 }),
  );
  await page.goto(`/app.html?samples=${samples.join()}`);
  await expect(getHeading(page, 'Holdall')).toBeVisible({ timeout: 120_000 });
}

/** Opens Home with every tool's sample data, at a time when no sample alarm is about to ring. */
export async function openAppWithAllSamples(page: Page) {
  await page.clock.install({ time: '2027-01-08T09:41:00Z' });
  await openApp(page, { samples: ['all'] });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses the button that opens a picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Presses the button that shares or exports one file, and returns the download. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return download;
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses on `locator`, waits `holdMs`, and moves to `target`. The caller releases the mouse. */
export async function startDrag(locator: Locator, target: { x: number; y: number }, holdMs = 0) {
  const page = locator.page();
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(target.x, target.y, { steps: 15 });
}

/** Keeps a task in progress, by never reporting the end of a write to the preview's files. */
export function suspendFileWrites(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set: () => undefined });
  });
}
