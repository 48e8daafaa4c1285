const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator, so that one `seed` always draws the same picture. */
export function createRandom(seed) {
  // Cubing separates the first values of consecutive seeds.
  let state = ((seed + 1000) ** 3 % (MODULUS - 1)) + 1;

  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getNumber,
    pickItem: items => items[Math.floor(getNumber(0, items.length))],
  };
}
