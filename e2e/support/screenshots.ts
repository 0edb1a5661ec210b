import { expect, type Page } from '@playwright/test';
import { rmSync, writeFileSync } from 'node:fs';
import appStrings from '../../src/app/locales/en';
import { listClippedText } from './listClippedText';

const ANIMATION_DURATION_MS = 450;

/** The size of the design, in which the tests navigate. */
const BASE_VARIANT = '390x844-en-light';
const DEFAULT_VARIANTS = [
  BASE_VARIANT,
  ...['320x568', '430x932'].flatMap(size =>
    ['en-light', 'en-dark', 'de-dark', 'de-light'].map(suffix => `${size}-${suffix}`),
  ),
];
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? DEFAULT_VARIANTS;

export function getScreenshotPath(name: string, variant = BASE_VARIANT) {
  return `screenshots/${variant}/${name}.png`;
}

async function applyVariant(page: Page, variant: string) {
  const [size, language, colorScheme] = variant.split('-');
  const [width, height] = size.split('x').map(Number);
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'dark' : 'light' });
  // A render before the media query's change event makes react-native-web miss that event.
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.setViewportSize({ width, height });
  await page.evaluate(code => window.setLanguage(code), language);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-busy=true]')].every(element => !element.checkVisibility()),
  );
}

async function writeClippedTextReport(page: Page, screenshotPath: string) {
  const reportPath = screenshotPath.replace(/png$/, 'txt');
  const lines = await page.evaluate(listClippedText);
  if (lines.length === 0) rmSync(reportPath, { force: true });
  else writeFileSync(reportPath, `${lines.join('\n')}\n`);
}

/** Writes the current state in each variant, once loading indicators and animations have ended. */
export async function takeScreenshot(page: Page, name: string, { isCrashExpected = false } = {}) {
  for (const variant of VARIANTS) {
    const path = getScreenshotPath(name, variant);
    await applyVariant(page, variant);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path });
    await writeClippedTextReport(page, path);
  }
  await applyVariant(page, BASE_VARIANT);
  await expect(page.getByText(appStrings.crashMessage)).toBeVisible({ visible: isCrashExpected });
}
