import { screen } from '@testing-library/react-native';
import { findHeading, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

async function openSettings(device = createTestDevice()) {
  await renderApp(device);
  await pressControl('tab', 'Settings');
  return device;
}

it('keeps the chosen theme after a restart', async () => {
  const device = await openSettings();
  await pressButton(/^Theme/);
  await pressControl('radio', 'Phosphor');
  await renderApp(device);
  expect(await findHeading('Holdall')).toHaveStyle({ color: '#5CFF7A' });
});

it("defaults to the region's units", async () => {
  const device = createTestDevice();
  Object.assign(device.region.settings, { usesMetricSystem: false, temperatureUnit: 'fahrenheit' });
  await openSettings(device);
  expect(await screen.findByText('mi, lb, °F')).toBeVisible();
});

it('changes one unit without the others', async () => {
  await openSettings();
  await pressButton(/^Units/);
  await pressControl('radio', 'Miles');
  await pressButton('Back');
  expect(await screen.findByText('mi, kg, °C')).toBeVisible();
});

it('plays no haptics once they are switched off', async () => {
  const device = await openSettings();
  await pressControl('switch', 'Haptics');
  await screen.findByRole('switch', { name: 'Haptics', checked: false });
  device.haptics.playedEffects.length = 0;
  await pressButton('Privacy');
  expect(device.haptics.playedEffects).toEqual([]);
});

it('credits the Streamline icons', async () => {
  await openSettings();
  await pressButton('Licences');
  await pressButton(/^Streamline Pixel/);
  expect(await screen.findByText(/creativecommons.org\/licenses\/by\/4.0/)).toBeVisible();
});
