import { buildAlbum } from '../../../test/jest/fixtures';
import {
  buildListRows,
  groupAlbumsByPlace,
  groupAlbumsByYear,
} from './groupAlbums';

function buildAlbums(fieldName, values) {
  return values.map((value, index) =>
    buildAlbum({ number: index + 1, [fieldName]: value }),
  );
}

function summarizeGroups(groups) {
  return groups.map(group => [
    group.title,
    group.albums.map(album => album.number),
  ]);
}

test('orders years from the newest, with undated albums last', () => {
  const albums = buildAlbums('startDate', [
    null,
    '2023-08-08',
    '2023-01-01',
    '2019-12-31',
  ]);

  expect(summarizeGroups(groupAlbumsByYear(albums))).toEqual([
    ['2023', [2, 3]],
    ['2019', [4]],
    [null, [1]],
  ]);
});

test('orders places alphabetically, with albums without a place last', () => {
  const albums = buildAlbums('placeName', ['', 'Wales', null, 'Évora']);

  expect(summarizeGroups(groupAlbumsByPlace(albums, 'en'))).toEqual([
    ['Évora', [4]],
    ['Wales', [2]],
    [null, [1, 3]],
  ]);
});

test('merges place names that differ only in case', () => {
  const albums = buildAlbums('placeName', ['Leeds', 'leeds']);

  expect(summarizeGroups(groupAlbumsByPlace(albums, 'en'))).toEqual([
    ['Leeds', [1, 2]],
  ]);
});

test('splits a group into rows of columnCount cards under its header', () => {
  const albums = buildAlbums('title', ['A', 'B', 'C']);

  expect(buildListRows(groupAlbumsByYear(albums), 2)).toMatchObject([
    { type: 'header', title: '2023', albumCount: 3 },
    { type: 'cards', albums: [albums[0], albums[1]] },
    { type: 'cards', albums: [albums[2]] },
  ]);
});
