import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './app';

export function getSamplePhotoPath(name: string) {
  return `dev/samples/photos/${name}.jpg`;
}

/** Presses the shutter as each of `photoNames` comes into the view of the camera stand-in. */
export async function capturePages(page: Page, photoNames: string[]) {
  for (const [index, photoName] of photoNames.entries()) {
    await expect(page.getByTestId('camera')).toHaveAttribute('data-source', new RegExp(photoName));
    await pressButton(page, 'Take photo');
    await expect(getButton(page, new RegExp(`^Review ${index + 1} page`))).toBeVisible();
  }
}
