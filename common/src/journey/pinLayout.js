import { areOverlapping } from './boxes.js';

const PIN_SIZE = 26;
const PLACE_PIN_SIZE = 18;
const PIN_DIGIT_WIDTH = 8;

// A pin may move this far off its stop to clear a neighbour; beyond that, the
// two stops share a pin.
const MAX_SHIFT = 18;

function formatNumbers(numbers) {
  if (numbers.length < 2) {
    return numbers.join('');
  }
  const [first] = numbers;
  const last = numbers.at(-1);
  if (last - first === numbers.length - 1) {
    return `${first}–${last}`;
  }
  return numbers.length === 2 ? `${first}·${last}` : `${first}+`;
}

function formatNames(stops) {
  const names = [...new Set(stops.map(stop => stop.name).filter(Boolean))];
  return names.length > 1 ? `${names[0]} +${names.length - 1}` : names[0];
}

function getPinSize(text) {
  if (text === '') {
    return { width: PLACE_PIN_SIZE, height: PLACE_PIN_SIZE };
  }
  const width = Math.max(PIN_SIZE, 10 + text.length * PIN_DIGIT_WIDTH);
  return { width, height: PIN_SIZE };
}

/** Moves `pin` along one axis until it only touches `neighbor`. */
function shiftAway(pin, neighbor) {
  const deltaX = pin.x - neighbor.x;
  const deltaY = pin.y - neighbor.y;
  const distance = (pin.height + neighbor.height) / 2 + 1;
  return Math.abs(deltaX) > Math.abs(deltaY)
    ? { ...pin, x: neighbor.x + Math.sign(deltaX) * distance }
    : { ...pin, y: neighbor.y + Math.sign(deltaY) * distance };
}

function groupStops(stops, worldSize) {
  const pins = [];
  const findNeighbor = pin => pins.find(other => areOverlapping(pin, other));

  for (const stop of stops) {
    const size = stop.number ? PIN_SIZE : PLACE_PIN_SIZE;
    const [x, y] = stop.point.map(value => value * worldSize);
    const pin = { x, y, width: size, height: size, stops: [stop] };
    const neighbor = findNeighbor(pin);
    const shiftedPin = neighbor ? shiftAway(pin, neighbor) : pin;
    const shift = Math.hypot(shiftedPin.x - x, shiftedPin.y - y);

    if (shift <= MAX_SHIFT && !findNeighbor(shiftedPin)) {
      pins.push(shiftedPin);
    } else {
      neighbor.stops.push(stop);
    }
  }
  return pins;
}

/**
 * Returns one box for each group of stops that coincide at `worldSize`, with
 * the `point` of the group's first stop.
 */
export function layoutPins(stops, worldSize) {
  const outboundStops = stops.filter(stop => !stop.isReturn);

  return groupStops(outboundStops, worldSize).map(({ x, y, stops: group }) => {
    const [{ number, point }] = group;
    const name = formatNames(group);
    const text = number ? formatNumbers(group.map(stop => stop.number)) : '';
    const isStart = !number || number === 1;
    return { x, y, ...getPinSize(text), point, name, text, isStart };
  });
}
