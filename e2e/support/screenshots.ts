import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 450;

// The first is the variant in which the tests navigate.
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', language: 'en' },
  { width: 430, height: 932, colorScheme: 'dark', language: 'en' },
  { width: 320, height: 568, colorScheme: 'dark', language: 'de' },
] as const;

type Variant = (typeof VARIANTS)[number];

export function getScreenshotPath(
  name: string,
  { width, colorScheme, language }: Variant = VARIANTS[0],
) {
  return `screenshots/${width}-${colorScheme}-${language}/${name}.png`;
}

async function applyVariant(page: Page, { width, height, colorScheme, language }: Variant) {
  await page.emulateMedia({ colorScheme });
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

/** Writes the current state in each variant, once loading indicators and animations have ended. */
export async function takeScreenshot(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: getScreenshotPath(name, variant) });
  }
  await applyVariant(page, VARIANTS[0]);
}
