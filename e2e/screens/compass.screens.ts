import { getHeading, openApp, pressButton, test } from '../support/app';
import { takeScreenshot } from '../support/screenshots';

const OPTIONS_BY_STATE: Record<string, Parameters<typeof openApp>[1]> = {
  heading: { samples: ['sun'], compass: 'east' },
  aligned: { samples: ['sun'], compass: 'south-east' },
  uncalibrated: { samples: ['sun'], compass: 'uncalibrated' },
  'no-sensor': { samples: ['sun'], compass: 'no sensor' },
  'no-location': { compass: 'east' },
  empty: { compass: 'no sensor' },
};

for (const [state, options] of Object.entries(OPTIONS_BY_STATE)) {
  test(`compass: ${state}`, async ({ page }) => {
    await openApp(page, options);
    await pressButton(page, 'Compass');
    await getHeading(page, 'Compass').waitFor();
    await takeScreenshot(page, `compass-${state}`);
  });
}
