import { openTestStore } from '../../../../dev/testing/testStore';
import { insertTestTrack } from '../../../../dev/testing/testTracks';
import { ALL_ROWS } from '../../../shared/database';
import { countTracks, listTracks, searchTracks } from './trackLists';
import { getTrack, updateTrack } from './trackRepository';

let database;
let cafeId;

async function listTitles(filter, sortOrder = 'title') {
  return (await listTracks(database, filter, sortOrder, ALL_ROWS)).map(track => track.title);
}

beforeEach(async () => {
  ({ database } = await openTestStore());
  await insertTestTrack(database, 'Part 10', { artist: 'Ann', album: 'Live', trackNumber: 2 });
  await insertTestTrack(database, 'part 2', { artist: 'Ann', album: 'Live', trackNumber: 10 });
  await insertTestTrack(database, '100% Untagged');
  cafeId = await insertTestTrack(database, 'Café', { artist: 'Björk', album: 'Debut' });
});

it.each([
  ['title', ['100% Untagged', 'Café', 'part 2', 'Part 10']],
  ['fileName', ['100% Untagged', 'Café', 'part 2', 'Part 10']],
  ['artist', ['Part 10', 'part 2', 'Café', '100% Untagged']],
  ['album', ['Café', 'Part 10', 'part 2', '100% Untagged']],
  ['newest', ['Café', '100% Untagged', 'part 2', 'Part 10']],
])('sorts by %s', async (sortOrder, expectedTitles) => {
  expect(await listTitles({}, sortOrder)).toEqual(expectedTitles);
});

it.each([
  ['cafe', ['Café']],
  ['bjo deb', ['Café']],
  ['%', ['100% Untagged']],
  ['" OR 1', []],
])('searches for %s as text', async (searchText, expectedTitles) => {
  expect(await listTitles({ searchText })).toEqual(expectedTitles);
});

it('finds a renamed track by its new title', async () => {
  await updateTrack(database, { ...(await getTrack(database, cafeId)), title: 'Harbour' });
  expect(await searchTracks(database, 'harb', 5)).toEqual([
    {
      id: cafeId,
      title: 'Harbour',
      detail: 'Björk · Debut · 3:20',
      target: { name: 'Music', params: { trackIds: [cafeId] } },
    },
  ]);
});

it('counts only the tracks that match the filter', async () => {
  await updateTrack(database, { ...(await getTrack(database, cafeId)), isFavorite: true });
  expect(await countTracks(database, { isFavorite: true })).toBe(1);
});
