import { FAULTS, injectFault } from '../../../../dev/testing/faultInjection';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { fillDisk } from '../../../../dev/testing/testStore';
import { setTestPin } from '../../../../dev/testing/testVault';
import { OTHER_PIN, TEST_PIN } from '../../../../dev/testSecrets';
import { WrongKeyError } from '../../../shared/crypto';
import { getStorage } from '../../../shared/storage';
import { enableBiometricUnlock, isBiometricUnlockEnabled } from './biometrics';
import { openVault } from './openVault';
import { changePin, createVault, verifyPin } from './pin';
import { getPinDelay } from './pinThrottle';

let device;
let storage;
let vaultKey;

beforeEach(async () => {
  device = createTestDevice();
  storage = await getStorage(device);
  vaultKey = await setTestPin(device);
});

async function getDelayMs() {
  const { endTime } = await getPinDelay(storage.metadataDatabase, device.clock);
  return endTime === null ? 0 : endTime - device.clock.getMonotonicTime();
}

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    device.clock.advanceTime(await getDelayMs());
    await verifyPin(device, storage, OTHER_PIN);
  }
}

it('returns the key for the correct PIN', async () => {
  expect(await verifyPin(device, storage, TEST_PIN)).toEqual(vaultKey);
});

it('refuses another PIN', async () => {
  expect(await verifyPin(device, storage, OTHER_PIN)).toBe('incorrect');
});

it('never replaces an existing Vault', async () => {
  await expect(createVault(device, storage, OTHER_PIN)).rejects.toThrow();
  expect(await verifyPin(device, storage, TEST_PIN)).toEqual(vaultKey);
});

it('refuses to open an empty Vault with another key', async () => {
  await expect(openVault(device, storage, new Uint8Array(32))).rejects.toThrow(WrongKeyError);
});

it('switches biometrics off for a restored generation', async () => {
  await enableBiometricUnlock(device.biometricKeyStore, storage, vaultKey, {});
  expect(await isBiometricUnlockEnabled(storage)).toBe(true);
  expect(await isBiometricUnlockEnabled({ ...storage, generation: 'restored' })).toBe(false);
});

describe('throttling', () => {
  it.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [13, 3_600_000],
  ])('after %i failures waits %i ms', async (failureCount, expectedDelayMs) => {
    await failAttempts(failureCount);
    expect(await getDelayMs()).toBe(expectedDelayMs);
  });

  it('refuses the correct PIN during the delay, also after a restart', async () => {
    await failAttempts(5);
    expect(await verifyPin(device, await getStorage({ ...device }), TEST_PIN)).toBe('throttled');
  });

  it('resets the count after the correct PIN', async () => {
    await failAttempts(4);
    await verifyPin(device, storage, TEST_PIN);
    await failAttempts(4);
    expect(await getDelayMs()).toBe(0);
  });

  it('counts an attempt whose key derivation is interrupted', async () => {
    await failAttempts(4);
    jest.spyOn(device.crypto, 'computeArgon2id').mockRejectedValueOnce(new Error('Process killed'));
    await expect(verifyPin(device, storage, OTHER_PIN)).rejects.toThrow('Process killed');
    expect(await getDelayMs()).toBe(30_000);
  });

  it('checks only five of many simultaneous attempts', async () => {
    const results = await Promise.all(
      Array.from({ length: 9 }, () => verifyPin(device, storage, OTHER_PIN)),
    );
    expect(results.filter(result => result === 'incorrect')).toHaveLength(5);
  });

  it.each(['2020-01-01T00:00:00Z', '2030-01-01T00:00:00Z'])(
    'keeps the delay when the clock is set to %s',
    async isoInstant => {
      await failAttempts(5);
      device.clock.setTime(isoInstant);
      expect(await getDelayMs()).toBe(30_000);
    },
  );

  it('accepts the correct PIN once the delay has passed', async () => {
    await failAttempts(5);
    device.clock.advanceTime(30_000);
    expect(await verifyPin(device, storage, TEST_PIN)).toEqual(vaultKey);
  });
});

describe('on a full disk', () => {
  beforeEach(() => fillDisk(device));

  it('gives no free attempt after a restart', async () => {
    device.clock.advanceTime(60_000);
    expect(await verifyPin(device, await getStorage({ ...device }), TEST_PIN)).toBe('throttled');
  });

  it('accepts the correct PIN after the initial delay', async () => {
    await verifyPin(device, storage, TEST_PIN);
    device.clock.advanceTime(30_000);
    expect(await verifyPin(device, storage, TEST_PIN)).toEqual(vaultKey);
  });

  it('still lengthens the delay', async () => {
    await verifyPin(device, storage, OTHER_PIN);
    await failAttempts(6);
    expect(await getDelayMs()).toBe(60_000);
  });
});

it.each(FAULTS)('keeps exactly one working PIN when a change meets a %s', async fault => {
  const initialEntries = [...device.fileSystem.entries];
  const outcomes = new Set();
  for (let operationIndex = 0, hasFailed = true; hasFailed; operationIndex++) {
    for (const [path, bytes] of initialEntries) device.fileSystem.entries.set(path, bytes);
    const faulty = injectFault(device, fault, operationIndex);
    const runChange = async () => {
      const faultyStorage = await getStorage(faulty.services);
      const key = await verifyPin(faulty.services, faultyStorage, TEST_PIN);
      await changePin(faulty.services, faultyStorage, key, OTHER_PIN);
    };
    const [{ status }] = await Promise.allSettled([runChange()]);
    await faulty.closeConnections();
    hasFailed = faulty.hasFailed();
    outcomes.add(status);

    const [validPin, invalidPin] =
      status === 'fulfilled' ? [OTHER_PIN, TEST_PIN] : [TEST_PIN, OTHER_PIN];
    const relaunchedStorage = await getStorage({ ...device });
    expect(await verifyPin(device, relaunchedStorage, invalidPin)).toBe('incorrect');
    expect(await verifyPin(device, relaunchedStorage, validPin)).toEqual(vaultKey);
    await relaunchedStorage.mainStore.database.close();
  }
  expect(outcomes).toEqual(new Set(['rejected', 'fulfilled']));
});
