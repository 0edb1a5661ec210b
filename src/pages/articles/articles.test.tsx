import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { articlesTool } from '.';
import { buildSamplePage, SAMPLE_PAGES } from '../../../dev/samples/reading/sampleTexts';
import { findHeading, openTool, pressButton, typeText } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { openTestStore } from '../../../dev/testing/testStore';
import { encodeUtf8 } from '../../shared/lib';
import { storeArticle } from './model/storeArticle';

const [SOURDOUGH_FILE, ...OTHER_FILES] = SAMPLE_PAGES.map(page => ({
  name: 'page.html',
  bytes: encodeUtf8(buildSamplePage(page)),
}));

async function importFiles(...files) {
  const device = await openTool(articlesTool);
  device.filePicker.nextFiles = files;
  await pressButton('Add');
  await screen.findByText(/^Why sourdough/);
  return device;
}

it('opens only the new articles from the toast', async () => {
  const device = await importFiles(SOURDOUGH_FILE);
  device.filePicker.nextFiles = OTHER_FILES;
  await pressButton('Import articles');
  await findHeading('3 articles');
  await pressButton(/^Saved to Articles/);
  await waitFor(() => expect(screen.queryByText(/^Why sourdough/)).not.toBeOnTheScreen());
  expect(screen.getByText('The night train is back')).toBeOnTheScreen();
});

it('searches the list by site name', async () => {
  await importFiles(SOURDOUGH_FILE, ...OTHER_FILES);
  await pressButton('Search');
  await typeText('Search articles', 'kitchen');
  await findHeading('1 article');
  expect(screen.getByText('3 min · new · kitchen.example')).toBeOnTheScreen();
});

it('offers articles to the search of the whole app', async () => {
  const device = createTestDevice();
  const store = await openTestStore(device);
  const file = { name: 'page.html', absolutePath: '/cache/content', fingerprint: 'a' };
  await device.fileSystem.writeFile(file.absolutePath, OTHER_FILES[1].bytes);
  await storeArticle(device, store, file, new AbortController().signal);
  expect(await articlesTool.searchRecords(store.database, 'warehouses', 5)).toMatchObject([
    { title: 'The night train is back', target: { name: 'ArticleReader' } },
  ]);
});

it('opens an outside link only after a confirmation', async () => {
  const device = await importFiles(SOURDOUGH_FILE);
  await pressButton(/^Saved to Articles/);
  const view = await screen.findByTestId('html-view');
  const href = 'https://kitchen.example/more';
  await act(async () => fireEvent(view, 'message', JSON.stringify({ type: 'link', href })));
  await screen.findByText(href);
  expect(device.links.openedUrls).toEqual([]);
  await pressButton('Open');
  await pressButton('Back');
  await findHeading('1 article');
  expect(device.links.openedUrls).toEqual([href]);
});
