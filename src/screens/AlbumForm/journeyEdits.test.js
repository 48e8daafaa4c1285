import { COIMBRA, LISBON, PORTO, TOKYO } from '../../../test/jest/journeys';
import { addStop, createJourney, moveStop, removeStop } from './journeyEdits';

const JOURNEY = createJourney({
  stops: [LISBON, COIMBRA, PORTO],
  legModes: ['walk', 'train'],
});

test('the first stop adds no leg', () => {
  expect(addStop({ stops: [], legModes: [] }, LISBON).legModes).toEqual([]);
});

test('a nearby stop continues in the last mode', () => {
  expect(addStop(JOURNEY, LISBON).legModes.at(-1)).toBe('train');
});

test('a distant stop is reached by plane', () => {
  expect(addStop(JOURNEY, TOKYO).legModes.at(-1)).toBe('plane');
});

test('a nearby stop after a flight is reached by car', () => {
  const flight = createJourney({ stops: [TOKYO, LISBON], legModes: ['plane'] });
  expect(addStop(flight, PORTO).legModes).toEqual(['plane', 'car']);
});

test('a stop added after a removal gets an unused key', () => {
  const { stops } = addStop(removeStop(JOURNEY, 0), LISBON);
  expect(new Set(stops.map(stop => stop.key)).size).toBe(3);
});

test('removing a stop keeps the mode of the other legs', () => {
  expect(removeStop(JOURNEY, 0).legModes).toEqual(['train']);
});

test('stops that remain adjacent keep their mode after a move', () => {
  expect(moveStop(moveStop(JOURNEY, 0, 2), 0, 1)).toMatchObject({
    stops: [PORTO, COIMBRA, LISBON],
    legModes: ['train', expect.any(String)],
  });
});
