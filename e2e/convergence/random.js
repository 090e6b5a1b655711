/** A seeded Lehmer generator. */
function createRandom(seed) {
  const MODULUS = 2_147_483_647;
  let state = seed;

  function nextFraction() {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = (limit) => Math.floor(nextFraction() * limit);

  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[nextInteger(items.length)],
  };
}

module.exports = { createRandom };
