import { test, type Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 450;

/** Writes `screenshots/<variant>/<name>.png`, once loading indicators and animations have ended. */
export async function takeScreenshot(page: Page, name: string) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-busy=true]')].every(element => !element.checkVisibility()),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${test.info().project.name}/${name}.png` });
}
