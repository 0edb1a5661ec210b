import { screen, waitFor } from '@testing-library/react-native';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { setLanguage } from '../../shared/i18n';
import { pomodoroTool } from '../pomodoro';

async function openSettings(device = createTestDevice()) {
  await renderApp(device);
  await pressControl('tab', 'Settings');
  return device;
}

async function selectLanguageOption(languageName: string) {
  await pressControl('tab', 'Settings');
  await pressButton(/^Language/);
  await pressControl('radio', languageName);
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
  expect(await screen.findByText(/Creative Commons Attribution 4.0/)).toBeVisible();
});

describe('language', () => {
  // The i18next instance outlives each test's app.
  beforeEach(() => setLanguage('en'));

  it("follows the phone's first supported language by default", async () => {
    const device = createTestDevice();
    device.region.settings.languageCodes = ['ja', 'fr', 'de'];
    await renderApp(device, []);
    expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeVisible();
  });

  it('switches at once from Settings', async () => {
    await renderApp(createTestDevice(), []);
    await selectLanguageOption('Русский');
    expect(await findHeading('Настройки')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Главная' })).toBeVisible();
  });

  it('schedules pending notifications again in the new language', async () => {
    const device = await openTool(pomodoroTool);
    const listTitles = () => [...device.notifications.pending.values()].map(({ title }) => title);
    await pressButton('Start');
    await waitFor(() => expect(listTitles()).toContain('Round 1 of 4 finished'));
    await pressButton('Back');
    await selectLanguageOption('Deutsch');
    await waitFor(() => expect(listTitles()).toContain('Runde 1 von 4 geschafft'));
    expect(listTitles()).not.toContain('Round 1 of 4 finished');
  });
});
