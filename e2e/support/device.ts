import type { Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/previewSettings';

/** Changes the stand-ins of an open app, as the preview's panel does. */
export function updatePreviewSettings(page: Page, changes: Partial<PreviewSettings>) {
  return page.evaluate(state => {
    const settings = JSON.parse(localStorage.previewSettings);
    Object.assign(settings.state, state);
    localStorage.previewSettings = JSON.stringify(settings);
    window.dispatchEvent(new Event('storage'));
  }, changes);
}

/** Leaves the app, and returns after `durationMs` of monotonic time. */
export function suspendApp(page: Page, durationMs: number) {
  return page.evaluate(offsetMs => {
    function setHidden(value: boolean) {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
    const getTime = performance.now.bind(performance);
    // The departure is backdated, so that animations keep their time base.
    performance.now = () => getTime() - offsetMs;
    setHidden(true);
    performance.now = getTime;
    setHidden(false);
  }, durationMs);
}
