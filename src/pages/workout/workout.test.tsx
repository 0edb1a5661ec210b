import { screen, waitFor } from '@testing-library/react-native';
import { workoutTool } from '.';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

const WEIGHT_FIELD = /Squat, set 1, weight/;

async function startSquats(device = createTestDevice()) {
  await openTool(workoutTool, device);
  await pressButton('Start workout');
  await pressButton('Add exercise');
  await pressButton('Squat');
  return device;
}

async function finishSquats(weightText: string) {
  await typeText(WEIGHT_FIELD, weightText);
  await pressControl('checkbox', 'Squat, set 1, done');
  await pressButton('Finish');
}

it('repeats a session with its weight in pounds unchanged', async () => {
  const device = createTestDevice();
  device.region.settings.usesMetricSystem = false;
  await startSquats(device);
  await finishSquats('137.5');
  device.clock.setTime('2027-01-10T09:00:00Z');
  await pressButton('Repeat');
  expect(await screen.findByLabelText('Squat, set 1, weight in lb')).toHaveDisplayValue('137.5');
  expect(screen.getByText('last 137.5×10')).toBeOnTheScreen();
});

it('does not store an invalid weight', async () => {
  const device = await startSquats();
  await typeText(WEIGHT_FIELD, '655');
  await typeText(WEIGHT_FIELD, '6555');
  expect(await screen.findByRole('alert')).toHaveTextContent(/from 0 to 1000/);
  await openTool(workoutTool, device);
  await pressButton('Continue workout');
  expect(await screen.findByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('0');
});

it('schedules a notification for the end of the rest', async () => {
  const { clock, notifications } = await startSquats();
  await pressControl('checkbox', 'Squat, set 1, done');
  await pressButton('Rest 30 seconds longer');
  await waitFor(async () =>
    expect(await notifications.listPendingNotifications()).toMatchObject([
      { title: 'Rest is over', time: clock.getTime() + 120_000 },
    ]),
  );
});

it('shows an edited duration in Year', async () => {
  await startSquats();
  await finishSquats('60');
  await pressButton('Edit');
  await typeText('Minutes', '45');
  await pressButton('Save');
  await screen.findByLabelText('45:00 time');
  await pressButton('Back');
  await pressButton('Year');
  expect(await screen.findByLabelText(/January: 45 min/)).toBeOnTheScreen();
});

it('shows a session of seconds in Year without rounding it to zero', async () => {
  const { clock } = await startSquats();
  clock.advanceTime(20_000);
  await finishSquats('60');
  await screen.findByText('Edit sets');
  await pressButton('Back');
  await pressButton('Year');
  expect(await screen.findByLabelText(/January: 20 s/)).toHaveTextContent(/^<1/);
});

it('removes a deleted workout from Results', async () => {
  await startSquats();
  await finishSquats('0');
  await pressButton('Back');
  await pressButton('Results');
  await pressButton('Squat, 10 reps');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(
    await screen.findByText('Finished workouts, runs and rides appear here.'),
  ).toBeOnTheScreen();
});

it('keeps the sets of a deleted exercise under its latest name', async () => {
  await openTool(workoutTool);
  await pressButton('Start workout');
  await pressButton('Add exercise');
  await pressButton('New exercise');
  await typeText('Name', 'Sled');
  await pressButton('Save');
  await pressButton('Add exercise');
  await pressButton('Edit Sled');
  await pressButton('Rename');
  await typeText('Name', 'Sled push');
  await pressButton('Save');
  await pressButton('Edit Sled push');
  await pressButton('Delete');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Sled push')).toBeNull());
  await pressButton('Close');
  expect(await screen.findByLabelText('Sled push, set 1, reps')).toBeOnTheScreen();
});
