import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import addPomodoroSamples from '../../../dev/samples/sets/pomodoro';
import { deliverAfter, waitForPendingCount } from '../../../dev/testing/reminders';
import { launchApp, openTool, pressButton } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { pomodoroTool } from '.';

const PHASE_COUNT = 8;

async function startSession(permission = 'granted') {
  const device = createTestDevice();
  device.notifications.permission = permission;
  await openTool(pomodoroTool, device);
  await pressButton('Start');
  await screen.findByText('5 min break at 10:06');
  return device;
}

/** Unmounts the app, since no JavaScript runs on a locked phone. */
async function lockPhone(device) {
  await act(async () => device.appLifecycle.emitState('background'));
  await cleanupAsync();
}

it('acceptance check 11: notifies at the end of the round while the phone is locked', async () => {
  const device = await startSession();
  const expectedTime = device.clock.getTime() + 25 * millisecondsInMinute;
  await lockPhone(device);
  expect(await deliverAfter(device, 25 * millisecondsInMinute)).toMatchObject([
    { time: expectedTime, title: 'Round 1 of 4 finished', body: 'Take a 5 min break.' },
  ]);
});

it('opens the current round when a notification launches the app', async () => {
  const device = await startSession();
  await lockPhone(device);
  const [notification] = await deliverAfter(device, 62 * millisecondsInMinute);
  device.notifications.pressNotification(notification);
  await launchApp(device, [pomodoroTool]);
  expect(await screen.findByText('2 rounds today · 50 min')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent('23:00');
});

it('shows a new session on the day after one has finished', async () => {
  const device = createTestDevice();
  await addPomodoroSamples(device, await openTestStore(device));
  device.clock.advanceTime(millisecondsInDay);
  await openTool(pomodoroTool, device);
  await screen.findByText('No rounds finished today');
  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

it('links to the exact-alarm setting', async () => {
  const { notifications } = await startSession('inexact');
  await pressButton('Open settings');
  await screen.findByText(/may ring late/);
  expect(notifications.openedSettings).toBe('inexact');
});

it('schedules the session on return from granting the permission', async () => {
  const device = await startSession('denied');
  await screen.findByText('Notifications are off, so nothing will ring.');
  device.notifications.permission = 'granted';
  await act(async () => device.appLifecycle.emitState('active'));
  await waitForPendingCount(device, PHASE_COUNT);
  expect(device.notifications.permissionRequestCount).toBe(1);
});

it('renders only the readout when a second passes', async () => {
  const device = await startSession();
  await waitForPendingCount(device, PHASE_COUNT);
  const propsByNode = new Map(
    screen.UNSAFE_root.findAll(() => true).map(node => [node, node.props]),
  );
  device.clock.advanceTime(1000);
  await screen.findByText('24:59');

  // A render gives each of the component's children a new props object.
  const renderedNodes = screen.UNSAFE_root.findAll(node => node.props !== propsByNode.get(node));
  const readout = screen.UNSAFE_root.find(node => node.type.name === 'TimerReadout');
  const readoutNodes = readout.findAll(node => node !== readout);
  expect(renderedNodes.length).toBeGreaterThan(0);
  expect(renderedNodes.filter(node => !readoutNodes.includes(node)).map(node => node.type)).toEqual(
    [],
  );
});
