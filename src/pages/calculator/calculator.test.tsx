import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openTool, pressButton, pressControl } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { calculatorTool } from '.';

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

afterEach(() => jest.restoreAllMocks());

it('continues from the result after Equals', async () => {
  await openTool(calculatorTool);
  await pressButtons('1', 'Divide', '3', 'Equals', 'Multiply', '6');
  expect(await screen.findByLabelText('Result: 2')).toBeVisible();
});

it('keeps the expression beside its error message', async () => {
  await openTool(calculatorTool);
  await pressControl('radio', 'Scientific');
  await pressButtons('Square root', 'Minus', '1', 'Equals');
  expect(await screen.findByText('The result is not a real number')).toBeVisible();
  expect(screen.getByText('√−1')).toBeVisible();
});

it('offers the mode in the menu on a small screen with large text', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 2 });
  await openTool(calculatorTool);
  await pressButtons('More', 'Scientific');
  expect(await screen.findByRole('button', { name: 'Sine' })).toBeOnTheScreen();
});

it('inserts a result from the history after a restart', async () => {
  const device = await openTool(calculatorTool);
  await pressButtons('6', 'Multiply', '7', 'Equals', '8', 'Plus');
  await openTool(calculatorTool, device);
  await pressButtons('History', 'Use 42');
  expect(await screen.findByLabelText('Result: 50')).toBeVisible();
});

it('clears the history after a confirmation', async () => {
  await openTool(calculatorTool);
  await pressButtons('6', 'Percent', 'Equals', 'History', 'Clear history', 'Delete');
  expect(await screen.findByText(/your calculation is kept here/)).toBeVisible();
});

it('asks what an ambiguous pasted number means', async () => {
  const device = await openTool(calculatorTool);
  device.clipboard.setText('1,250 * 2');
  await pressButtons('More', 'Paste', '1.250 × 2');
  expect(await screen.findByLabelText('Result: 2.5')).toBeVisible();
});

it('copies the result in the format of the region', async () => {
  const device = createTestDevice();
  Object.assign(device.region.settings, { decimalSeparator: ',', groupingSeparator: '.' });
  device.clipboard.setText('$1,234.50 + 1');
  await openTool(calculatorTool, device);
  await pressButtons('More', 'Paste', 'Result: 1.235,5', 'Copy result');
  expect(await device.clipboard.getText()).toBe('1235,5');
});
