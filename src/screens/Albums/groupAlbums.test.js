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

test('groups albums by the year of their start date', () => {
  const albums = buildAlbums('startDate', [
    '2023-08-08',
    '2023-01-01',
    '2019-12-31',
  ]);

  expect(summarizeGroups(groupAlbumsByYear(albums))).toEqual([
    ['2023', [1, 2]],
    ['2019', [3]],
  ]);
});

test('puts the undated group after the years, with its numbers', () => {
  const albums = buildAlbums('startDate', ['2023-08-08', null, '2019-12-31']);

  expect(summarizeGroups(groupAlbumsByYear(albums))).toEqual([
    ['2023', [1]],
    ['2019', [3]],
    [null, [2]],
  ]);
});

test('puts the undated group first when it holds album #1', () => {
  const albums = buildAlbums('startDate', [null, '2023-08-08', null]);

  expect(summarizeGroups(groupAlbumsByYear(albums))).toEqual([
    [null, [1, 3]],
    ['2023', [2]],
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
    { type: 'headers', headers: [{ title: '2023', albumCount: 3 }] },
    { type: 'cards', albums: [albums[0], albums[1]] },
    { type: 'cards', albums: [albums[2]] },
  ]);
});

test('puts groups that fit in one row side by side', () => {
  const albums = buildAlbums('startDate', [
    '2023-08-08',
    '2022-07-01',
    '2021-06-05',
  ]);

  expect(buildListRows(groupAlbumsByYear(albums), 2)).toMatchObject([
    {
      headers: [
        { title: '2023', columnIndex: 0 },
        { title: '2022', columnIndex: 1 },
      ],
    },
    { albums: [albums[0], albums[1]] },
    { headers: [{ title: '2021', columnIndex: 0 }] },
    { albums: [albums[2]] },
  ]);
});
