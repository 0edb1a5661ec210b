import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import {
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { loadTestPhoto } from '../../../dev/testing/testPhotos';
import { fillDisk, listMediaPaths } from '../../../dev/testing/testStore';
import { filesTool } from '../files';
import { scannerTool } from '.';

let device;

beforeEach(() => {
  device = createTestDevice();
});

async function openScanner() {
  await renderApp(device, [scannerTool, filesTool]);
  await pressButton(/^Scanner/);
}

async function takePhoto(photoName) {
  device.camera.photoBytes = (await loadTestPhoto(photoName)).bytes;
  await pressButton('Take photo');
}

async function reviewPhotos(...photoNames) {
  await openScanner();
  device.photoPicker.nextPhotos = await Promise.all(photoNames.map(name => loadTestPhoto(name)));
  await pressButton('Import photos');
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
    expect(await screen.findByRole('button', { name: 'Review 1 page' })).toBeVisible();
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
    await reviewPhotos(...Array(7).fill('letter'));
    await renderApp(device);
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
    await runAccessibilityAction('slider', 'Page 1 of 2', 'increment');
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
    await runAccessibilityAction('slider', 'Page 1 of 2', 'increment');
    await pressButton('Retake');
    await takePhoto('agreement');
    expect(await findHeading('Page 2/2')).toBeVisible();
  });

  it('lets a screen reader reorder pages', async () => {
    await reviewPhotos('letter', 'invoice');
    await runAccessibilityAction('slider', 'Page 1 of 2', 'increment');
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

  it('returns to Home', async () => {
    await pressButton('Save to Files');
    expect(await findHeading('Holdall')).toBeVisible();
  });

  it('opens the PDF from the toast', async () => {
    await pressButton('Save to Files');
    await findHeading('Holdall');
    await pressButton('Saved to Files, Open');
    expect(await findHeading('Gas bill + fee 1/2')).toBeVisible();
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
