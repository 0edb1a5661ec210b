import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { deliverAfter, waitForPendingCount } from '../../../dev/testing/reminders';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import { timeTool } from '.';

async function openTab(name) {
  const device = await openTool(timeTool);
  await pressControl('tab', name);
  return device;
}

/** The clock stands at 09:41. */
async function addAlarmAtTen() {
  const device = await openTab('Alarms');
  await pressButton('Add');
  await pressButton('Change time, 07:00');
  fireEvent(screen.getByTestId('time-picker'), 'confirm', { hour: 10, minute: 0 });
  await typeText('Label', 'Dentist');
  await pressButton('Save');
  await screen.findByText('Alarm rings in 19 min');
  await waitForPendingCount(device, 1);
  return device;
}

it('adds a minute to a typed timer', async () => {
  await openTool(timeTool);
  for (const name of ['9', '0', 'Start', '+1 min']) await pressButton(name);
  expect(await screen.findByText('02:30')).toBeVisible();
});

it('notifies at each change of an interval session', async () => {
  const device = await openTab('Interval');
  await pressButton('Start');
  await waitForPendingCount(device, 16);
  const delivered = await deliverAfter(device, 70_000);
  await screen.findByText('Work · round 2 of 8');
  expect(delivered.map(({ title }) => title)).toEqual([
    'Work · round 1 of 8',
    'Rest · round 1 of 8',
    'Work · round 2 of 8',
  ]);
});

it('times a lap across a restart', async () => {
  const device = await openTab('Stopwatch');
  await pressButton('Start');
  await screen.findByText('Pause');
  device.clock.advanceTime(61_230);
  await openTool(timeTool, device);
  await pressButton('Lap');
  expect(await screen.findByRole('listitem')).toHaveTextContent(/Lap 1.*01:01\.23/);
});

it('shows the ringing screen again after a snooze', async () => {
  const device = await addAlarmAtTen();
  await deliverAfter(device, 19 * millisecondsInMinute);
  await pressButton('Snooze 10 min');
  await findHeading('Time');
  await waitForPendingCount(device, 1);
  await deliverAfter(device, 10 * millisecondsInMinute);
  expect(await findHeading('Dentist')).toBeVisible();
});

it('cancels an alarm that is switched off', async () => {
  const device = await addAlarmAtTen();
  await pressControl('switch', 'Alarm at 10:00');
  await waitForPendingCount(device, 0);
  expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
});

it('stays in Time after a double tap on Delete', async () => {
  const device = await addAlarmAtTen();
  await pressButton('10:00, Dentist · once');
  const deleteButton = await screen.findByRole('button', { name: 'Delete' });
  await act(async () => {
    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);
  });
  await waitForPendingCount(device, 0);
  expect(await findHeading('Time')).toBeVisible();
});

it('restores a deleted alarm on Undo', async () => {
  const device = await addAlarmAtTen();
  await pressButton('10:00, Dentist · once');
  await pressButton('Delete');
  await waitForPendingCount(device, 0);
  await pressButton('Alarm deleted, Undo');
  await waitForPendingCount(device, 1);
  expect(await screen.findByText('Dentist · once')).toBeVisible();
});
