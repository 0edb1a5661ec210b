import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { deliverAfter, waitForPendingCount } from '../../../dev/testing/reminders';
import { openTool, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { submitCoordinates } from '../../../dev/testing/submitCoordinates';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { sunTool } from '.';

async function openSunAt(isoInstant: string) {
  const device = createTestDevice();
  device.clock.setTime(isoInstant);
  return openTool(sunTool, device);
}

it.each([
  ['2027-01-08T09:41:00Z', /^Dhuhr, 12:08, in 2 h 27 min/],
  ['2027-01-08T22:00:00Z', /^Fajr, 06:0\d, tomorrow, in 8 h/],
])('highlights the next prayer at %s', async (isoInstant, expectedLabel) => {
  await openSunAt(isoInstant);
  await pressButton('Use my location');
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows typed coordinates in their own zone when location is denied', async () => {
  const device = await openTool(sunTool);
  device.permissions.statuses.location = 'blocked';
  await pressButton('Use my location');
  await screen.findByText(/enter your coordinates by hand/);
  await pressButton('Enter coordinates');
  await submitCoordinates('21,42', '39.83 E');
  expect(await screen.findByLabelText(/^Dhuhr, 12:28/)).toBeOnTheScreen();
  expect(screen.getByText('Times are in Asia/Riyadh time.')).toBeOnTheScreen();
});

it('marks the times as estimates where the sun does not set', async () => {
  await openSunAt('2027-06-21T09:00:00Z');
  await pressButton('Enter coordinates');
  await submitCoordinates('69.65 N', '18.96');
  expect(await screen.findByText('The sun does not set')).toBeOnTheScreen();
  expect(screen.getAllByText(/^≈ \d\d:\d\d$/)).toHaveLength(5);
});

it('delays Asr for the Hanafi school', async () => {
  await openTool(sunTool);
  await pressButton('Use my location');
  await screen.findByLabelText(/^Asr, 13:5\d/);
  await pressButton('Sun settings');
  await pressButton(/^Asr school/);
  await pressControl('radio', 'Hanafi');
  await pressButton('Back');
  expect(await screen.findByLabelText(/^Asr, 14:2\d/)).toBeOnTheScreen();
});

it('notifies at the time of a prayer whose reminder is on', async () => {
  const device = await openTool(sunTool);
  await pressButton('Use my location');
  await pressControl('switch', /^Dhuhr/);
  await waitForPendingCount(device, 14);
  expect(await deliverAfter(device, 12 * millisecondsInHour)).toMatchObject([
    { title: 'Dhuhr', time: Date.parse('2027-01-08T12:08:00Z') },
  ]);
});
