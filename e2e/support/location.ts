import type { Page } from '@playwright/test';
import { pressButton } from './app';

/** Fills in and saves the open location sheet. */
export async function submitCoordinates(page: Page, latitude: string, longitude: string) {
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
  await pressButton(page, 'Save');
}
