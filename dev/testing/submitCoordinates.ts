import { pressButton, typeText } from './renderApp';

/** Fills in and saves the open location sheet. */
export async function submitCoordinates(latitude: string, longitude: string): Promise<void> {
  await typeText('Latitude', latitude);
  await typeText('Longitude', longitude);
  await pressButton('Save');
}
