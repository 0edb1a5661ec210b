import { act, screen } from '@testing-library/react-native';
import { openTool, pressButton } from '../../../dev/testing/renderApp';
import { submitCoordinates } from '../../../dev/testing/submitCoordinates';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { savedLocationSetting } from '../../entities/saved-location';
import { writeSetting } from '../../shared/storage';
import { compassTool } from '.';

const LONDON = { latitude: 51.5, longitude: 0, timeZone: 'Europe/London', isManual: true };

async function openInLondon(device = createTestDevice()) {
  await writeSetting((await openTestStore(device)).database, savedLocationSetting, LONDON);
  await openTool(compassTool, device);
  await screen.findByText('119°');
  return device;
}

/** A component that renders again gives each element that it returns a new props object. */
function listRenderRoots(triggerUpdate: () => void) {
  const propsByNode = new Map(
    screen.UNSAFE_root.findAll(() => true).map(node => [node, node.props]),
  );
  act(triggerUpdate);
  const changedNodes = screen.UNSAFE_root.findAll(node => node.props !== propsByNode.get(node), {
    deep: false,
  });
  return changedNodes.map(node => node.parent.type.name);
}

it('acceptance check 7: shows a qibla of 119° at 51.5 N, 0.0 E', async () => {
  await openTool(compassTool);
  await pressButton('Set location');
  await submitCoordinates('51.5 N', '0.0 E');
  expect(await screen.findByText('119°')).toBeOnTheScreen();
});

it('renders only its readouts again when the heading changes', async () => {
  const { heading } = await openInLondon();
  act(() => heading.emitReading(10));
  expect(listRenderRoots(() => heading.emitReading(83))).toEqual(['HeadingReadout', 'TurnReadout']);
  expect(screen.getByText('84°')).toBeOnTheScreen();
  expect(screen.getByText('Turn right 35°')).toBeOnTheScreen();
});

it('ticks once while the heading wavers around the qibla', async () => {
  const { haptics, heading } = await openInLondon();
  act(() => [100, 117, 121, 118, 114, 118].forEach(degrees => heading.emitReading(degrees)));
  expect(screen.getByText('Facing the qibla')).toBeOnTheScreen();
  expect(haptics.playedEffects.filter(effect => effect === 'impact')).toHaveLength(1);
});

it('shows only the bearing without a magnetometer', async () => {
  const device = createTestDevice();
  device.heading.hasMagnetometer = false;
  await openInLondon(device);
  expect(await screen.findByText('clockwise from true north')).toBeOnTheScreen();
  expect(screen.queryByText('N', { includeHiddenElements: true })).toBeNull();
});

it('stops the sensor in the background', async () => {
  const { appLifecycle, heading } = await openInLondon();
  expect(heading.listener).not.toBeNull();
  await act(async () => appLifecycle.emitState('background'));
  expect(heading.listener).toBeNull();
});
