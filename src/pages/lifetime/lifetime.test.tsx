import { screen } from '@testing-library/react-native';
import { TEST_REDEEM_CODE } from '../../../dev/billing.fake';
import { findHeading, pressButton, renderApp, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

async function openLockedFiles(device = createTestDevice({ ownsLifetime: false })) {
  await renderApp(device);
  await pressButton('Files');
  await findHeading('Lifetime');
  return device;
}

async function redeemCode(code) {
  await pressButton('Redeem code');
  await typeText('Code', code);
  await pressButton('Redeem');
}

it('opens Lifetime from a locked tile', async () => {
  await renderApp(createTestDevice({ ownsLifetime: false }));
  await pressButton('Files');
  expect(await findHeading('Lifetime')).toBeVisible();
});

it("opens the tool after buying at the store's price", async () => {
  await openLockedFiles();
  await pressButton('Buy · £19.99');
  expect(await findHeading('Files')).toBeVisible();
});

it.each([
  ['cancel', /not been charged/],
  ['pending', /waiting for approval/],
  ['unavailable', 'Store unavailable, try later'],
])('explains the store outcome "%s"', async (outcome, expectedMessage) => {
  const device = await openLockedFiles();
  device.storeAccount.outcome = outcome;
  await pressButton(/^Buy/);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('accepts a code typed in lower case between spaces', async () => {
  await openLockedFiles();
  await redeemCode(` ${TEST_REDEEM_CODE.toLowerCase()} `);
  expect(await findHeading('Files')).toBeVisible();
});

it('refuses an unknown code', async () => {
  await openLockedFiles();
  await redeemCode('UNKNOWN');
  expect(await screen.findByText(/No code was redeemed/)).toBeVisible();
});

it('keeps a refused code for correction', async () => {
  await openLockedFiles();
  await redeemCode('UNKNOWN');
  await screen.findByText(/No code was redeemed/);
  await pressButton('Redeem code');
  expect(await screen.findByDisplayValue('UNKNOWN')).toBeVisible();
});

it('opens a paid tool offline from the cache', async () => {
  const device = await renderApp();
  device.storeAccount.outcome = 'unavailable';
  await renderApp(device);
  await pressButton('Files');
  expect(await findHeading('Files')).toBeVisible();
});

it('acceptance check 9: Restore unlocks paid tools after a reinstall', async () => {
  const { storeAccount } = await openLockedFiles();
  await pressButton(/^Buy/);
  await findHeading('Files');

  // The new installation starts offline, so its check at launch cannot unlock the tools first.
  storeAccount.outcome = 'unavailable';
  await openLockedFiles(createTestDevice({ storeAccount }));
  storeAccount.outcome = 'succeed';
  await pressButton('Restore');

  expect(await findHeading('Files')).toBeVisible();
});
