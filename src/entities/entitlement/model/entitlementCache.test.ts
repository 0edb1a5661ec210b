import { createTestDevice } from '../../../../dev/testing/testDevice';
import { readEntitlement, recheckEntitlement, saveEntitlement } from './entitlementCache';

const DAY_MS = 86_400_000;
const ENTITLEMENT = { lifetime: true, source: 'purchase', since: '2026-05-01T10:00:00.000Z' };

async function createDeviceWithCache() {
  const device = createTestDevice({ ownsLifetime: false });
  await saveEntitlement(device.secureStorage, ENTITLEMENT);
  return device;
}

async function recheckDaily(device, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await recheckEntitlement(device);
    device.clock.advanceTime(DAY_MS);
  }
}

it('keeps Lifetime while the store is unavailable', async () => {
  const device = await createDeviceWithCache();
  device.storeAccount.outcome = 'unavailable';
  await recheckDaily(device, 30);
  expect(await readEntitlement(device.secureStorage)).toEqual(ENTITLEMENT);
});

it('keeps Lifetime after many empty answers on one day', async () => {
  const device = await createDeviceWithCache();
  for (let checkIndex = 0; checkIndex < 5; checkIndex++) await recheckEntitlement(device);
  expect(await readEntitlement(device.secureStorage)).toEqual(ENTITLEMENT);
});

it('removes Lifetime after empty answers on three days', async () => {
  const device = await createDeviceWithCache();
  await recheckDaily(device, 3);
  expect(await readEntitlement(device.secureStorage)).toBeNull();
});

it('restarts the count of empty answers when the store confirms the purchase', async () => {
  const device = await createDeviceWithCache();
  await recheckDaily(device, 2);
  device.storeAccount.purchasedAt = ENTITLEMENT.since;
  await recheckDaily(device, 1);
  device.storeAccount.purchasedAt = null;
  await recheckDaily(device, 2);
  expect(await readEntitlement(device.secureStorage)).toEqual(ENTITLEMENT);
});

it('removes Lifetime at once after a reported refund', async () => {
  const device = await createDeviceWithCache();
  device.billing.getEntitlement = async () => 'revoked';
  await recheckEntitlement(device);
  expect(await readEntitlement(device.secureStorage)).toBeNull();
});
