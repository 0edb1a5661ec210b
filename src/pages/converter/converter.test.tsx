import { screen } from '@testing-library/react-native';
import { openTool, pressButton, pressControl, typeText } from '../../../dev/testing/renderApp';
import { converterTool } from '.';

it('converts a negative temperature as it is typed', async () => {
  await openTool(converterTool);
  await pressControl('radio', 'Temperature');
  await screen.findByLabelText('From Celsius');
  await pressButton('Change sign');
  await pressButton('5');
  expect(await screen.findByLabelText('Result: 23')).toBeVisible();
  expect(screen.getByText('268.15')).toBeVisible();
});

it('remembers a unit chosen by search after a restart', async () => {
  const device = await openTool(converterTool);
  await pressButton('To kilometres');
  await typeText('Search all units', 'ft');
  await pressControl('radio', 'feet, ft');
  await openTool(converterTool, device);
  expect(await screen.findByLabelText('Result: 5,280')).toBeVisible();
});

it('swaps the units', async () => {
  await openTool(converterTool);
  await pressButton('Swap miles and kilometres');
  expect(await screen.findByLabelText('Result: 0.6213711922')).toBeVisible();
});

it('converts a number pasted in the format of another region', async () => {
  const device = await openTool(converterTool);
  device.clipboard.setText('1.000,5');
  await pressButton('Paste');
  expect(await screen.findByLabelText('Result: 1,610.148672')).toBeVisible();
});

it('keeps the value when the pasted text is not a number', async () => {
  const device = await openTool(converterTool);
  device.clipboard.setText('about 12');
  await pressButton('Paste');
  expect(await screen.findByText('The copied text is not a number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value: 1')).toBeVisible();
});
