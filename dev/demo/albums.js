import { PLACES } from './places.js';

/**
 * The demo albums. Each entry of `days` becomes `photoCount` photos taken at
 * `place` by the `uploaders` in turn, and a video if `video` is set. An album
 * without dates sorts by `createdAt`.
 */
export const ALBUMS = [
  {
    title: 'Coast 2023',
    owner: 'mum',
    audience: 'everyone',
    placeName: 'Portugal',
    stops: [
      PLACES.lisbon,
      PLACES.nazare,
      PLACES.coimbra,
      PLACES.porto,
      PLACES.lisbon,
    ],
    legModes: ['car', 'car', 'train', 'plane'],
    uploaders: ['mum', 'mum', 'dad', 'sofia'],
    people: ['Mum', 'Grandpa', 'Sofia', 'Leo'],
    days: [
      {
        date: '2023-08-08',
        place: PLACES.lisbon,
        photoCount: 11,
        video: 'portrait',
      },
      {
        date: '2023-08-11',
        place: PLACES.nazare,
        photoCount: 7,
        video: 'landscape',
      },
      { date: '2023-08-13', place: PLACES.coimbra, photoCount: 4 },
      { date: '2023-08-16', place: PLACES.porto, photoCount: 6 },
    ],
  },
  {
    title: 'Picos on foot',
    owner: 'dad',
    audience: 'everyone',
    placeName: 'Asturias',
    stops: [PLACES.cangas, PLACES.cabrales, PLACES.potes],
    legModes: ['walk', 'walk'],
    uploaders: ['dad', 'dad', 'mum'],
    people: ['Dad', 'Leo'],
    days: [
      { date: '2023-05-02', place: PLACES.cangas, photoCount: 4 },
      { date: '2023-05-04', place: PLACES.cabrales, photoCount: 3 },
      { date: '2023-05-06', place: PLACES.potes, photoCount: 3 },
    ],
  },
  {
    title: 'Island hopping',
    owner: 'sofia',
    audience: 'members',
    members: ['mum', 'leo'],
    placeName: 'Greece',
    stops: [PLACES.piraeus, PLACES.naxos, PLACES.santorini],
    legModes: ['boat', 'boat'],
    uploaders: ['sofia', 'leo'],
    people: ['Sofia', 'Leo'],
    days: [
      { date: '2022-07-18', place: PLACES.piraeus, photoCount: 2 },
      { date: '2022-07-20', place: PLACES.naxos, photoCount: 3 },
      { date: '2022-07-24', place: PLACES.santorini, photoCount: 4 },
    ],
  },
  {
    title: 'Across the Alps by train',
    owner: 'mum',
    audience: 'members',
    members: ['dad', 'grandpa'],
    placeName: 'Austria',
    stops: [PLACES.zurich, PLACES.innsbruck, PLACES.salzburg, PLACES.vienna],
    legModes: ['train', 'train', 'train'],
    uploaders: ['mum', 'grandpa'],
    people: ['Grandpa', 'Mum'],
    days: [
      { date: '2022-04-09', place: PLACES.zurich, photoCount: 2 },
      { date: '2022-04-10', place: PLACES.innsbruck, photoCount: 2 },
      { date: '2022-04-12', place: PLACES.salzburg, photoCount: 2 },
      { date: '2022-04-14', place: PLACES.vienna, photoCount: 2 },
    ],
  },
  {
    title:
      'The weekend when Grandpa turned eighty, the whole family came to the lakes, and it did not rain until we had packed up!!',
    owner: 'mum',
    audience: 'everyone',
    placeName: 'Lake District',
    stops: [PLACES.keswick],
    legModes: [],
    uploaders: ['mum', 'dad'],
    people: ['Grandpa', 'Aunt Zoë'],
    days: [{ date: '2021-09-18', place: PLACES.keswick, photoCount: 3 }],
  },
  {
    title: 'Highland loop',
    owner: 'grandpa',
    audience: 'everyone',
    placeName: 'Scotland',
    stops: [PLACES.edinburgh, PLACES.inverness, PLACES.oban, PLACES.edinburgh],
    legModes: ['car', 'car', 'car'],
    uploaders: ['grandpa'],
    people: ['Dad', 'Sofia'],
    days: [
      { date: '2021-06-05', place: PLACES.edinburgh, photoCount: 2 },
      { date: '2021-06-07', place: PLACES.inverness, photoCount: 2 },
      { date: '2021-06-10', place: PLACES.oban, photoCount: 2 },
    ],
  },
  {
    title: 'Present ideas',
    owner: 'mum',
    audience: 'private',
    placeName: 'Portugal',
    uploaders: ['mum'],
    days: [{ date: '2021-03-14', place: PLACES.porto, photoCount: 1 }],
  },
  {
    title: 'Over the Pacific',
    owner: 'dad',
    audience: 'everyone',
    placeName: 'Japan',
    stops: [PLACES.kyoto, PLACES.tokyo, PLACES.losAngeles],
    legModes: ['train', 'plane'],
    uploaders: ['dad', 'mum'],
    people: ['Mum', 'Dad'],
    days: [
      { date: '2019-12-27', place: PLACES.kyoto, photoCount: 2 },
      { date: '2019-12-31', place: PLACES.tokyo, photoCount: 3 },
      { date: '2020-01-03', place: PLACES.losAngeles, photoCount: 3 },
    ],
  },
  {
    title: 'Sketchbook',
    owner: 'leo',
    audience: 'private',
    uploaders: ['leo'],
    days: [{ date: '2022-10-22', place: PLACES.bristol, photoCount: 2 }],
  },
  {
    title: 'From the attic',
    createdAt: '2019-03-02',
    owner: 'grandpa',
    audience: 'everyone',
    uploaders: ['grandpa'],
    people: ['Grandma'],
    days: [{ photoCount: 2 }],
  },
  {
    title: 'Someday',
    createdAt: '2019-02-10',
    owner: 'mum',
    audience: 'everyone',
    days: [],
  },
];

export const PHOTOS_IN_NO_ALBUM = {
  uploaders: ['mum'],
  days: [{ date: '2022-08-13', place: PLACES.bristol, photoCount: 4 }],
};
