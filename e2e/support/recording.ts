import type { Page } from '@playwright/test';

const FIX_INTERVAL_SECONDS = 10;

/** Moves the installed clock in steps, each of which makes the location stand-in report a fix. */
export async function advanceRecording(page: Page, seconds: number) {
  for (let elapsed = 0; elapsed < seconds; elapsed += FIX_INTERVAL_SECONDS) {
    await page.clock.fastForward(FIX_INTERVAL_SECONDS * 1000);
  }
}
