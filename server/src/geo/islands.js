import { hash } from 'node:crypto';
import { buildSearchKey } from './searchKey.js';

// An island ranks like a town of this population, above its airport.
const ISLAND_WEIGHT = 40_000;

// Well-known islands that the generated data has neither as a town nor as a
// region. Each row is [name, lat, lon, ...alternateNames]. The rows are
// model-labelled, and their coordinates are approximate.
const ISLANDS_BY_COUNTRY = {
  Canada: [['Vancouver Island', 49.65, -125.45]],
  Croatia: [['Brač', 43.32, 16.64]],
  Denmark: [['Bornholm', 55.13, 14.92]],
  France: [
    ['Île de Ré', 46.2, -1.42],
    ['Belle-Île', 47.33, -3.18],
  ],
  'French Polynesia': [['Tahiti', -17.65, -149.45, 'Таити']],
  Germany: [
    ['Rügen', 54.42, 13.4, 'Ruegen'],
    ['Sylt', 54.9, 8.33],
  ],
  Greece: [
    ['Kefalonia', 38.2, 20.57, 'Cephalonia', 'Céphalonie', 'Кефалония'],
    ['Kos', 36.84, 27.16, 'Кос'],
    ['Lesbos', 39.21, 26.28, 'Lesvos', 'Лесбос'],
    ['Rhodes', 36.18, 27.95, 'Родос'],
    ['Santorini', 36.4, 25.44, 'Santorin', 'Σαντορίνη', 'Санторини'],
  ],
  Indonesia: [['Lombok', -8.6, 116.32]],
  Italy: [['Elba', 42.78, 10.28, 'Elbe', 'Эльба']],
  Malta: [['Gozo', 36.05, 14.25]],
  Norway: [['Lofoten', 68.2, 13.8, 'Лофотены']],
  Portugal: [
    ['São Miguel', 37.78, -25.5],
    ['Terceira', 38.72, -27.22],
  ],
  Spain: [
    ['Formentera', 38.7, 1.45],
    ['Fuerteventura', 28.4, -14, 'Фуэртевентура'],
    ['Gran Canaria', 27.96, -15.59, 'Grande Canarie', 'Гран-Канария'],
    ['La Gomera', 28.11, -17.23],
    ['La Palma', 28.68, -17.86],
    ['Lanzarote', 29.04, -13.63, 'Лансароте'],
    ['Mallorca', 39.62, 2.98, 'Majorca', 'Majorque', 'Майорка', 'Мальорка'],
    ['Menorca', 39.96, 4.08, 'Minorca', 'Minorque', 'Менорка'],
    ['Tenerife', 28.27, -16.6, 'Teneriffa', 'Тенерифе'],
  ],
  'United Kingdom': [
    ['Isle of Skye', 57.33, -6.25, 'Skye'],
    ['Isle of Wight', 50.68, -1.3],
  ],
  'United States': [
    ['Kauai', 22.07, -159.52],
    ['Maui', 20.8, -156.33],
    ['Oahu', 21.47, -157.98],
  ],
};

function formatPlaceLine(country, [name, lat, lon, ...alternateNames]) {
  const searchKeys = [name, ...alternateNames].map(buildSearchKey);
  return JSON.stringify({
    kind: 'region',
    name,
    region: null,
    country,
    lat,
    lon,
    population: 0,
    qualifierKey: buildSearchKey(country),
    keyGroups: [[ISLAND_WEIGHT, ...searchKeys]],
  });
}

/** The islands in the line format of places.ndjson. */
export const ISLAND_LINES = Object.entries(ISLANDS_BY_COUNTRY).flatMap(
  ([country, islands]) => islands.map(row => formatPlaceLine(country, row)),
);

export const ISLANDS_VERSION = hash('sha256', ISLAND_LINES.join()).slice(0, 8);
