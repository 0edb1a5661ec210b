import { act, screen, waitFor } from '@testing-library/react-native';
import { runTool } from '.';
import { moveDevice } from '../../../dev/testing/moveDevice';
import { pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { decodeUtf8 } from '../../shared/lib';
import { cyclingTool } from '../cycling';
import { workoutTool } from '../workout';

const TOOLS = [workoutTool, runTool, cyclingTool];

async function recordRoute(toolName: string, distanceMeters: number, device = createTestDevice()) {
  await renderApp(device, TOOLS);
  await pressButton(toolName);
  await pressButton(/^Start/);
  await screen.findByRole('button', { name: 'Pause' });
  await act(async () => moveDevice(device, 0, distanceMeters));
  return device;
}

it.each([
  ['Run', '5:00 average /km'],
  ['Cycle', '12.0 average km/h'],
])('shows the live average in %s', async (toolName, expected) => {
  await recordRoute(toolName, 1200);
  expect(await screen.findByLabelText('1.20 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it('keeps recording after a double tap on Start', async () => {
  const device = await renderApp(createTestDevice(), TOOLS);
  await pressButton('Run');
  await pressButton('Start run');
  await pressButton('Pause');
  await act(async () => moveDevice(device, 0, 300));
  await pressButton('Pause');
  await screen.findByRole('button', { name: 'Resume' });
  expect(screen.getByLabelText('0.30 km')).toBeOnTheScreen();
});

it('exports a finished run as GPX', async () => {
  const { sharing } = await recordRoute('Run', 300);
  await pressButton('Finish');
  await pressButton('Save');
  await pressButton('Export GPX');
  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ name: 'Run 2027-01-08.gpx' }]));
  expect(decodeUtf8(sharing.sharedFiles[0].bytes).match(/<trkpt /g)).toHaveLength(4);
});

it('keeps recording after a relaunch without its screen being opened', async () => {
  const device = await recordRoute('Run', 300);
  device.location.listeners.clear();
  await renderApp(device, TOOLS);
  await pressControl('tab', 'Agenda');
  await act(async () => moveDevice(device, 300, 500));
  expect(await screen.findByRole('button', { name: 'Run · 0.50 km, 02:30' })).toBeOnTheScreen();
});

it('says that it records time only when location is denied', async () => {
  const device = createTestDevice();
  device.permissions.statuses.location = 'blocked';
  await recordRoute('Run', 0, device);
  expect(await screen.findByText(/only the time is recorded/)).toBeOnTheScreen();
});

it('returns to the start after a discard', async () => {
  await recordRoute('Cycle', 300);
  await pressButton('More');
  await pressButton('Discard');
  await pressButton('Discard');
  expect(await screen.findByText(/Record your time, speed and route/)).toBeOnTheScreen();
});
