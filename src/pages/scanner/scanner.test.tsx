import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import sharp from 'sharp';
import { createTaskContext } from '../../../dev/standins/taskContext';
import { enterPin, suspendApp } from '../../../dev/testing/lockActions';
import {
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../dev/testing/testPhotos';
import { fillDisk, listMediaPaths, openTestStore } from '../../../dev/testing/testStore';
import { setTestPin } from '../../../dev/testing/testVault';
import { filesTool } from '../files';
import { vaultTool } from '../vault';
import { scannerTool } from '.';
import { addPhoto } from './model/addPhoto';
import { deletePage } from './model/pageRepository';
import { saveScan } from './model/saveScan';
import { getDraft, reopenScan } from './model/scanRepository';

const TOOLS = [scannerTool, filesTool, vaultTool];

let device;

// Loading a photo later would let a mounted screen update outside `act`.
beforeAll(() => Promise.all(['letter', 'invoice', 'table'].map(name => loadTestPhoto(name))));

beforeEach(() => {
  device = createTestDevice();
});

async function openScanner() {
  await renderApp(device, TOOLS);
  await pressButton(/^Scanner/);
}

async function takePhoto(photoName) {
  device.camera.photoBytes = (await loadTestPhoto(photoName)).bytes;
  await pressButton('Take photo');
}

/** Presses the shutter, and returns a function that lets the camera finish the photo. */
async function startPhoto(photoName) {
  const { bytes } = await loadTestPhoto(photoName);
  let resolvePhoto;
  device.camera.photoBytes = new Promise(resolve => (resolvePhoto = resolve));
  await pressButton('Take photo');
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  return () => act(async () => resolvePhoto(bytes));
}

async function storeDraft(...photoNames) {
  const store = await openTestStore(device);
  for (const name of photoNames) {
    await addPhoto(device.imageProcessor, store, (await loadTestPhoto(name)).bytes);
  }
  return store;
}

async function reviewPhotos(...photoNames) {
  await storeDraft(...photoNames);
  await openScanner();
  await findHeading(`Page 1/${photoNames.length}`);
}

async function runAccessibilityAction(role, name, actionName) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('capture', () => {
  it('takes a photo by itself once the page has been steady', async () => {
    device.camera.photoBytes = (await loadTestPhoto('letter')).bytes;
    const pixels = await sharp('dev/samples/photos/letter.jpg')
      .resize(480)
      .grayscale()
      .raw()
      .toBuffer();
    const frame = { width: 480, height: 640, pixels };
    await openScanner();
    await screen.findByText('Point at a page');
    await act(() => device.camera.props.onFrame(frame));
    device.clock.advanceTime(1000);
    await act(() => device.camera.props.onFrame(frame));
    await pressButton('Review 1 page');
    expect(await findHeading('Page 1/1')).toBeVisible();
  });

  it('reviews the added page after a return to the camera', async () => {
    await openScanner();
    await takePhoto('table');
    await pressButton('Done');
    await pressButton('Review 1 page');
    await pressButton('Add page');
    await takePhoto('table');
    await pressButton('Done');
    await pressButton('Review 2 pages');
    expect(await findHeading('Page 2/2')).toBeVisible();
  });

  it('remembers the Manual choice', async () => {
    await openScanner();
    await pressControl('radio', 'Manual');
    await openScanner();
    expect(await screen.findByRole('radio', { name: 'Manual' })).toBeChecked();
  });

  it('switches the torch on', async () => {
    await openScanner();
    await pressButton('Torch');
    expect(device.camera.props.isTorchOn).toBe(true);
  });

  it('focuses where the picture is tapped', async () => {
    await openScanner();
    const viewfinder = await screen.findByTestId('viewfinder');
    await act(async () =>
      fireEvent(viewfinder, 'pressIn', { nativeEvent: { locationX: 40, locationY: 90 } }),
    );
    expect(device.camera.focusPoint).toEqual({ x: 40, y: 90 });
  });

  it('opens Crop for a photo without a page', async () => {
    await openScanner();
    await takePhoto('table');
    expect(await findHeading('Crop')).toBeVisible();
  });

  it('asks before closing while the first photo is being taken', async () => {
    await openScanner();
    const finishPhoto = await startPhoto('letter');
    await pressButton('Close');
    await finishPhoto();
    expect(await findHeading('Leave this scan?')).toBeVisible();
  });

  it('starts the pages of an ID card unfiltered', async () => {
    await openScanner();
    await pressControl('checkbox', 'ID card');
    await takePhoto('letter');
    await pressButton('Review 1 page');
    expect(await screen.findByRole('radio', { name: 'Original' })).toBeChecked();
  });

  it('counts both sides of an ID card as one page of the PDF', async () => {
    await openScanner();
    await pressControl('checkbox', 'ID card');
    device.photoPicker.nextPhotos = Array(2).fill(await loadTestPhoto('letter'));
    await pressButton('Import photos');
    await pressButton('Save PDF');
    expect(await screen.findByText(/^1 page · about/)).toBeVisible();
  });

  it('reports a full disk', async () => {
    await openScanner();
    fillDisk(device);
    await takePhoto('letter');
    expect(await screen.findByText(/This phone is full/)).toBeVisible();
  });
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    device.permissions.statuses.camera = 'blocked';
    await openScanner();
  });

  it('links to the settings', async () => {
    await pressButton('Open settings');
    expect(device.permissions.hasOpenedSettings).toBe(true);
  });

  it('starts the camera after it is allowed in the settings', async () => {
    await pressButton('Open settings');
    device.permissions.statuses.camera = 'granted';
    await act(async () => device.appLifecycle.emitState('active'));
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  });

  it('imports the photos that are not damaged', async () => {
    const photo = await loadTestPhoto('letter');
    device.photoPicker.nextPhotos = [
      photo,
      { name: 'broken.jpg', bytes: new Uint8Array(9) },
      photo,
    ];
    await pressButton('Use a photo');
    await screen.findByText('broken.jpg');
    await pressButton('OK');
    expect(await findHeading('Page 1/2')).toBeVisible();
  });
});

describe('an unsaved scan', () => {
  it('is offered on Home after the app is killed', async () => {
    await openScanner();
    device.photoPicker.nextPhotos = Array(7).fill(await loadTestPhoto('letter'));
    await pressButton('Import photos');
    await findHeading('Page 1/7');
    await renderApp(device, [scannerTool]);
    expect(await screen.findByText('7 pages not saved yet')).toBeVisible();
  });

  it('is deleted only after the user chooses Discard', async () => {
    await openScanner();
    await takePhoto('letter');
    await pressButton('Close');
    await pressButton('Discard');
    await findHeading('Holdall');
    expect(listMediaPaths(device)).toEqual([]);
  });
});

describe('review', () => {
  it('applies a filter to every page', async () => {
    await reviewPhotos('letter', 'invoice');
    await pressControl('radio', 'B&W');
    await screen.findByRole('radio', { name: 'B&W', checked: true });
    await pressButton('Apply all');
    await screen.findByText('B&W applied to all pages');
    await runAccessibilityAction('adjustable', 'Page 1 of 2', 'increment');
    await findHeading('Page 2/2');
    expect(screen.getByRole('radio', { name: 'B&W' })).toBeChecked();
  });

  it('deletes one page', async () => {
    await reviewPhotos('letter', 'invoice');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await findHeading('Page 1/1')).toBeVisible();
  });

  it('returns to the same page after a retake', async () => {
    await reviewPhotos('letter', 'invoice');
    await runAccessibilityAction('adjustable', 'Page 1 of 2', 'increment');
    await pressButton('Retake');
    await takePhoto('letter');
    expect(await findHeading('Page 2/2')).toBeVisible();
  });

  it('disables the shutter once a retake has started', async () => {
    await reviewPhotos('letter');
    await pressButton('Retake');
    await startPhoto('invoice');
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  it('lets a screen reader reorder pages', async () => {
    // The sortable grid passes web-only arguments, and finds no native scroll view here.
    configureReanimatedLogger({ level: ReanimatedLogLevel.error });
    await reviewPhotos('letter', 'invoice');
    await runAccessibilityAction('adjustable', 'Page 1 of 2', 'increment');
    await pressButton('Reorder pages');
    await runAccessibilityAction('button', 'Page 2 of 2', 'moveEarlier');
    await pressButton('Done');
    expect(await findHeading('Page 1/2')).toBeVisible();
  });
});

describe('saving', () => {
  beforeEach(async () => {
    await reviewPhotos('letter', 'invoice');
    await pressButton('Save PDF');
    await typeText('Name', 'Gas bill + fee 1/2');
  });

  it('opens the PDF from the toast on Home', async () => {
    await pressButton('Save to Files');
    await findHeading('Holdall');
    await pressButton('Saved to Files, Open');
    expect(await findHeading('Gas bill + fee 1/2')).toBeVisible();
  });

  it('keeps the typed name while the sheet is closed', async () => {
    await act(async () => fireEvent(screen.getByText('Save to Files'), 'accessibilityEscape'));
    await pressButton('Save PDF');
    expect(await screen.findByDisplayValue('Gas bill + fee 1/2')).toBeVisible();
  });

  it('shares the pages as numbered JPEGs', async () => {
    await pressButton('Share as JPEGs');
    await waitFor(() =>
      expect(device.sharing.sharedFiles.map(file => file.name)).toEqual([
        'Gas bill + fee 1-2 1.jpg',
        'Gas bill + fee 1-2 2.jpg',
      ]),
    );
  });
});

describe('a saved scan', () => {
  let store;
  let document;

  beforeEach(async () => {
    const options = { layout: 'document', pageSize: 'a4', quality: 'small' };
    store = await storeDraft('letter');
    document = await saveScan(device, store, { name: 'Lease', options }, createTaskContext());
  });

  it('gains a page through "Edit pages" in Files', async () => {
    await renderApp(device, TOOLS);
    for (const name of ['Files', 'Actions for Lease', 'Edit pages', 'Add page']) {
      await pressButton(name);
    }
    await takePhoto('invoice');
    await pressButton('Review 2 pages');
    await findHeading(/^Page \d\/2$/);
    await pressButton('Save PDF');
    await pressButton('Save to Files');
    await findHeading('Files');
    expect(await screen.findByRole('button', { name: /^Lease.*2 pages/ })).toBeVisible();
  });

  it('is not the target of a new scan after its edit was emptied', async () => {
    await reopenScan(store.database, document.id);
    await deletePage(store.database, (await getDraft(store.database)).pages[0].id);
    await openScanner();
    await takePhoto('invoice');
    await pressButton('Review 1 page');
    await pressButton('Save PDF');
    expect(await screen.findByDisplayValue(/^Scan /)).toBeVisible();
  });
});

describe('with a PIN', () => {
  beforeEach(async () => {
    await setTestPin(device);
    await reviewPhotos('letter');
    await pressButton('Save PDF');
  });

  it('asks for the PIN when its toast opens Files', async () => {
    await pressButton('Save to Files');
    await pressButton('Saved to Files, Open');
    await enterPin();
    expect(await findHeading(/^Scan /)).toBeVisible();
  });

  it('hides a reopened scan at a relock', async () => {
    await pressButton('Save to Files');
    await pressButton('Saved to Files, Open');
    await enterPin();
    await pressButton('More');
    await pressButton('Edit pages');
    await screen.findByText('Page 1/1');
    await suspendApp(device, 60_000);
    await pressButton('Back');
    await pressButton(/^Scanner.*Resume$/);
    expect(await screen.findByText('Enter your PIN')).toBeVisible();
  });

  it('saves to the Vault after the PIN', async () => {
    await pressButton('Save to Vault');
    await enterPin();
    await screen.findByText('Saved to Vault');
    expect(listMediaPaths(device)).toEqual([]);
  });
});
