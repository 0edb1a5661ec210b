import { act, screen } from '@testing-library/react-native';
import { createLetterParty, scanCard } from '../../../dev/testing/letterParties';
import {
  findHeading,
  openTool,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { lettersTool } from '.';
import { listCorrespondents } from './model/correspondentRepository';
import { shareDraft } from './model/shareLetter';

const BODY = 'The key is under the blue pot. 🔑';
const FRAME_SIZE = { width: 480, height: 640 };

/** Rasterises the code that My card shows, at an angle, as a camera frame. */
async function captureMyCard() {
  await pressControl('tab', 'My card');
  const code = await screen.findByLabelText('Your card’s code');
  const { d, strokeWidth } = code.findAll(element => element.props.d)[0].props;

  const canvasKit = await wasmLoaders.loadCanvasKit();
  const surface = canvasKit.MakeCanvas(FRAME_SIZE.width, FRAME_SIZE.height);
  const context = surface.getContext('2d');
  context.fillStyle = '#dddddd';
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  context.translate(150, 180);
  context.rotate(0.2);
  context.lineWidth = strokeWidth;
  context.stroke(surface.makePath2D(d));
  const { data } = context.getImageData(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  const pixels = Uint8Array.from(data.filter((_value, index) => index % 4 === 0));
  surface.dispose();
  return { ...FRAME_SIZE, pixels };
}

async function scanFrame(device, frame) {
  await pressControl('tab', 'People');
  await pressButton('Scan their card');
  await screen.findByText(/^Point at the code/);
  await act(() => device.camera.props.onFrame(frame));
}

async function sendLetterToBo() {
  const [ada, bo] = [await createLetterParty('Ada'), await createLetterParty('Bo')];
  await scanCard(ada, bo);
  await scanCard(bo, ada);
  const [recipient] = await listCorrespondents(ada.database);
  await shareDraft(ada, recipient, { id: 'draft', body: BODY });
  return { bo, file: ada.services.sharing.sharedFiles[0] };
}

it('acceptance check 3: phone B reads the letter that phone A sealed after they swapped cards', async () => {
  const phoneA = await openTool(lettersTool);
  const cardA = await captureMyCard();

  const phoneB = await openTool(lettersTool);
  const cardB = await captureMyCard();
  await scanFrame(phoneB, cardA);
  await findHeading('Card saved');

  await openTool(lettersTool, phoneA);
  await scanFrame(phoneA, cardB);
  await pressButton('Done');
  await pressButton(/^My phone/);
  await pressButton('Write a letter');
  await typeText('Your letter', BODY);
  await pressButton('Seal & share');
  await screen.findByText('Letter sealed');
  expect(phoneA.sharing.sharedFiles[0].name).toMatch(/\.letter$/);

  await openTool(lettersTool, phoneB);
  phoneB.filePicker.nextFiles = phoneA.sharing.sharedFiles;
  await pressButton('Open a letter');
  await pressButton('Saved to Letters, Open');
  await screen.findByRole('button', { name: 'Reply' });
  expect(screen.getByText(BODY)).toBeVisible();
});

it('acceptance check 4: a phone that never scanned the sender refuses the letter', async () => {
  const { file } = await sendLetterToBo();
  const phoneC = await openTool(lettersTool);
  phoneC.filePicker.nextFiles = [file];
  await pressButton('Open a letter');
  await pressButton('OK');
  expect(await screen.findByText("This letter isn't for this phone")).toBeVisible();
  expect(screen.queryByText(BODY)).toBeNull();
});

it('files a renamed letter from another app without leaving Home', async () => {
  const { bo, file } = await sendLetterToBo();
  await renderApp(bo.services, [lettersTool]);
  await act(async () => bo.services.incomingFiles.deliverFile({ ...file, name: 'DOC-0001.bin' }));
  expect(await screen.findByText('Saved to Letters')).toBeOnTheScreen();
  expect(await findHeading('Holdall')).toBeVisible();
});

it('gives the reason for refusing our own card', async () => {
  const device = await openTool(lettersTool);
  await scanFrame(device, await captureMyCard());
  expect(await screen.findByText('That is your own card. Scan theirs.')).toBeVisible();
});

it('links to the settings when the camera is denied', async () => {
  const device = createTestDevice();
  device.permissions.statuses.camera = 'blocked';
  await openTool(lettersTool, device);
  await pressButton('Scan their card');
  await pressButton('Open settings');
  expect(device.permissions.hasOpenedSettings).toBe(true);
});

it('keeps a draft across a restart', async () => {
  const device = await openTool(lettersTool);
  await pressControl('tab', 'Sent');
  await pressButton('Write a letter');
  await typeText('Your letter', BODY);
  await openTool(lettersTool, device);
  await pressControl('tab', 'Sent');
  await pressButton(/^No one yet/);
  expect(await screen.findByLabelText('Your letter')).toHaveDisplayValue(BODY);
});
