import { act, screen, waitFor } from '@testing-library/react-native';
import { addVaultImages } from '../../../dev/samples/vaultImages';
import { createPickedFile } from '../../../dev/standins/pickedFile';
import { enterPin, suspendApp } from '../../../dev/testing/lockActions';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { fillDisk, openTestStore } from '../../../dev/testing/testStore';
import {
  findPathsContaining,
  importTextFile,
  setTestPin,
  unlockTestVault,
} from '../../../dev/testing/testVault';
import { OTHER_PIN, TEST_PIN } from '../../../dev/testSecrets';
import { enableBiometricUnlock } from '../../entities/vault';
import { getStorage } from '../../shared/storage';
import { filesTool } from '../files';
import { vaultTool } from '.';

let device;

beforeEach(() => {
  device = createTestDevice();
});

/** A list renders the rows beyond the screen's edge one frame later. */
async function waitForListLayout() {
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

async function choosePin(pin, repeatedPin = pin) {
  await enterPin(pin, 'Choose a new 6-digit PIN');
  await enterPin(repeatedPin, 'Enter the same PIN again');
}

it('acceptance check 2: a free user who taps Vault sees the Lifetime screen', async () => {
  await renderApp(createTestDevice({ ownsLifetime: false }), [vaultTool]);
  await pressButton(/^Vault/);
  expect(await findHeading('Lifetime')).toBeVisible();
});

it('continues a move from Files once the same PIN has been typed twice', async () => {
  await importTextFile(device, await openTestStore(device), 'passport');
  await renderApp(device, [filesTool, vaultTool]);
  await pressButton('Files');
  await pressButton('Actions for passport.txt');
  await pressButton('Move to Vault');
  await choosePin(TEST_PIN, OTHER_PIN);
  await screen.findByText('The two PINs were different. Start again.');
  await choosePin(TEST_PIN);
  await screen.findByText('Moved to Vault');
  await screen.findByText('Keep your scans and documents here.');
  expect(findPathsContaining(device, 'passport')).toEqual([]);
});

describe('with a PIN', () => {
  let vaultKey;

  beforeEach(async () => {
    vaultKey = await setTestPin(device);
  });

  afterEach(waitForListLayout);

  it('shows a countdown after five wrong PINs', async () => {
    await openTool(vaultTool, device);
    for (let failureCount = 1; failureCount < 5; failureCount++) {
      await enterPin(OTHER_PIN);
      await screen.findByText('That PIN is not correct.');
    }
    await enterPin(OTHER_PIN);
    expect(await screen.findByText('Try again in 0:30')).toBeVisible();
  });

  it('opens on a full disk after a countdown', async () => {
    await openTool(vaultTool, device);
    fillDisk(device);
    await enterPin();
    await screen.findByText(/^This phone is full/);
    await suspendApp(device, 30_000);
    await enterPin();
    expect(await screen.findByText(/^Files in the Vault are encrypted/)).toBeVisible();
  });

  it('leaves no screen, dialog or shared copy after a relock', async () => {
    await importTextFile(device, await unlockTestVault(device), 'passport');
    await openTool(vaultTool, device);
    await enterPin();
    await pressButton(/^passport/);
    await pressButton('Share');
    await waitFor(() => expect(findPathsContaining(device, 'passport')).toHaveLength(1));
    await pressButton('More');
    await pressButton('Delete');
    await suspendApp(device, 60_000);
    await screen.findByText('Enter your PIN');
    expect(screen.queryByText(/passport/, { includeHiddenElements: true })).toBeNull();
    await waitFor(() => expect(findPathsContaining(device, 'passport')).toEqual([]));
    await pressButton('Back');
    expect(await findHeading('Holdall')).toBeVisible();
  });

  it('imports the files of a picker that outlasts the relock timeout', async () => {
    let resolvePicker;
    device.filePicker.pickFiles = () => new Promise(resolve => (resolvePicker = resolve));
    await openTool(vaultTool, device);
    await enterPin();
    await pressButton('Add');
    await suspendApp(device, 90_000);
    await screen.findByText('Enter your PIN');
    const file = createPickedFile(device.fileSystem, { name: 'will.txt', bytes: Uint8Array.of(1) });
    await act(async () => resolvePicker([file]));
    await enterPin();
    expect(await screen.findByText('will.txt')).toBeVisible();
  });

  it('finishes an import that a lock interrupts', async () => {
    let resumeCopy;
    const [first, second] = ['first.txt', 'second.txt'].map(name =>
      createPickedFile(device.fileSystem, { name, bytes: Uint8Array.of(1) }),
    );
    const copyTo = path =>
      new Promise(resolve => (resumeCopy = resolve)).then(() => first.copyTo(path));
    device.filePicker.pickFiles = async () => [{ ...first, copyTo }, second];
    await openTool(vaultTool, device);
    await enterPin();
    await pressButton('Add');
    await suspendApp(device, 60_000);
    await enterPin();
    await screen.findByText(/^Files in the Vault are encrypted/);
    await act(async () => resumeCopy());
    expect(await screen.findAllByText(/^(first|second)\.txt$/)).toHaveLength(2);
  });

  it('decrypts only the thumbnails near the screen among 2,000 images', async () => {
    await addVaultImages(await unlockTestVault(device), 2_000, Uint8Array.of(1));
    const readFile = jest.spyOn(device.fileSystem, 'readFile');
    await openTool(vaultTool, device);
    await enterPin();
    await pressControl('tab', 'Images');
    await screen.findByText(/2,?000 photos/);
    await waitForListLayout();
    const tileCount = screen.getAllByLabelText(/^Photo \d+/).length;
    const countReads = () =>
      readFile.mock.calls.filter(([path]) => path.includes('/vault/')).length;
    await waitFor(() => expect(countReads()).toBe(tileCount));
    expect(tileCount).toBeLessThan(100);
  });

  describe('biometrics', () => {
    beforeEach(async () => {
      device.biometricKeyStore.kind = 'fingerprint';
      await enableBiometricUnlock(device.biometricKeyStore, await getStorage(device), vaultKey, {});
    });

    it('do not undo "Lock now"', async () => {
      const readKey = jest.spyOn(device.biometricKeyStore, 'readKey');
      await openTool(vaultTool, device);
      await pressButton('Lock now');
      await screen.findByLabelText('Unlock with your fingerprint');
      expect(readKey).toHaveBeenCalledTimes(1);
    });

    it.each([
      ['a dismissed prompt', keyStore => (keyStore.promptOutcome = 'dismiss')],
      ['a sensor lockout', keyStore => (keyStore.promptOutcome = 'lockout')],
      ['a new fingerprint', keyStore => keyStore.deleteKey()],
    ])('fall back to the PIN after %s', async (_description, breakBiometrics) => {
      await breakBiometrics(device.biometricKeyStore);
      await openTool(vaultTool, device);
      await enterPin();
      expect(await screen.findByText(/^Files in the Vault are encrypted/)).toBeVisible();
    });
  });
});
