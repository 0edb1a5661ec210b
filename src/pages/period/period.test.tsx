import { act, fireEvent, screen } from '@testing-library/react-native';
import { addCycleHistory } from '../../../dev/samples/cycleHistory';
import { waitForPendingCount } from '../../../dev/testing/reminders';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { periodTool } from '.';
import { readCycleDay } from './model/cycleDayRepository';

const TODAY = '2027-01-08';

async function openWithHistory(lengthsDays: number[], dailyValues = {}) {
  const device = createTestDevice();
  await addCycleHistory((await openTestStore(device)).database, TODAY, lengthsDays, dailyValues);
  await openTool(periodTool, device);
  await screen.findByText('Flow');
}

async function toggleTracker(name: string) {
  await pressButton('Period settings');
  await pressControl('switch', name);
  await pressButton('Back');
}

it('acceptance check 5: unlocks the heat map with the third complete cycle', async () => {
  await openWithHistory([28, 28, 29]);
  await pressControl('tab', 'Pattern');
  expect(await screen.findByText(/needs 3 cycles/)).toBeOnTheScreen();
  await pressControl('tab', 'Today');
  await pressControl('radio', 'Medium');
  await screen.findByText('Next period in 28 days');
  await pressControl('tab', 'Pattern');
  expect(await screen.findByLabelText('Cramps, most often on days 1–3')).toBeOnTheScreen();
  expect(screen.queryByText(/needs 3 cycles/)).toBeNull();
});

it('acceptance check 6: hides the temperature chip only while its tracker is off', async () => {
  await openWithHistory([3], { tempC: 36.6 });
  await toggleTracker('Temperature');
  await screen.findByText('Temperature: 36.6 °C');
  await toggleTracker('Temperature');
  await screen.findByText('Mood');
  expect(screen.queryByText(/Temperature/)).toBeNull();
  await toggleTracker('Temperature');
  expect(await screen.findByText('Temperature: 36.6 °C')).toBeOnTheScreen();
});

it('says how late a period is', async () => {
  await openWithHistory([28, 32]);
  expect(await screen.findByText('3 days late')).toBeOnTheScreen();
});

it('saves a Fahrenheit temperature once it is within the limits', async () => {
  const device = createTestDevice();
  device.region.settings.temperatureUnit = 'fahrenheit';
  await openTool(periodTool, device);
  await toggleTracker('Temperature');
  await pressButton('Temperature');
  await typeText('Temperature', '37');
  await pressButton('Save');
  await screen.findByText('Enter a number from 93.2 to 107.6 °F');
  await typeText('Temperature', '98.6');
  await pressButton('Save');
  await screen.findByText('Temperature: 98.6 °F');
  expect((await readCycleDay((await openTestStore(device)).database, TODAY)).tempC).toBe(37);
});

it('logs a past day from the calendar', async () => {
  await openTool(periodTool);
  await pressControl('tab', 'Calendar');
  const dayCell = await screen.findByLabelText(/ 4 January 2027/);
  await act(async () => fireEvent.press(dayCell));
  await pressControl('radio', 'Heavy');
  await pressButton('Done');
  expect(await screen.findByLabelText(/ 4 January 2027, Period/)).toBeOnTheScreen();
});

it('schedules a daily reminder', async () => {
  const device = await openTool(periodTool);
  await pressButton('Period settings');
  await pressButton('Add a daily reminder');
  await act(async () =>
    fireEvent(screen.getByTestId('time-picker'), 'confirm', { hour: 23, minute: 5 }),
  );
  await waitForPendingCount(device, 30);
  expect(await screen.findByText('23:05')).toBeOnTheScreen();
});
