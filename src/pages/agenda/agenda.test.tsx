import { setTimeout } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import addPomodoroSamples from '../../../dev/samples/sets/pomodoro';
import addTimeSamples from '../../../dev/samples/sets/time';
import { waitForPendingCount } from '../../../dev/testing/reminders';
import { findHeading, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { pomodoroTool } from '../pomodoro';
import { timeTool } from '../time';

// The tab navigator sets state 32 ms after a switch, with no visible effect to wait for.
const TAB_SWITCH_DURATION_MS = 100;

async function openAgenda(tool, addSamples) {
  const device = createTestDevice();
  device.notifications.permission = 'inexact';
  await addSamples?.(device, await openTestStore(device));
  await renderApp(device, [tool]);
  await pressControl('tab', 'Agenda');
  await act(() => setTimeout(TAB_SWITCH_DURATION_MS));
  return device;
}

it('lists an alarm that was added from the empty state', async () => {
  await openAgenda(timeTool);
  await pressButton('Add an alarm');
  await pressButton('Save');
  await screen.findByText(/may ring late/);
  expect(await findHeading('Tomorrow')).toBeVisible();
  expect(screen.getByText('[07:00]')).toBeVisible();
});

it("opens a line's tool", async () => {
  await openAgenda(timeTool, addTimeSamples);
  await screen.findByText(/may ring late/);
  await pressButton('19:30, Water the tomatoes, in 9 h 49 min');
  expect(await screen.findByText('Next alarm')).toBeVisible();
});

it('pauses a running activity', async () => {
  const device = await openAgenda(pomodoroTool, addPomodoroSamples);
  await screen.findByText(/may ring late/);
  await waitForPendingCount(device, 6);
  await pressButton('Pause');
  await waitForPendingCount(device, 0);
  expect(await screen.findByText('Focus · round 2 of 4 · paused')).toBeVisible();
});

it('reports a tool that fails to list its reminders', async () => {
  await openAgenda({ ...timeTool, listReminders: () => Promise.reject(new Error('Invalid row')) });
  expect(await screen.findByText('Some reminders could not be loaded.')).toBeVisible();
});
