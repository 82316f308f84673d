const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. Equal seeds, which are positive integers, give equal sequences. */
export const createRandom = seed => {
  let state = (seed * MULTIPLIER) % MODULUS;
  const pickInteger = count => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * count);
  };
  return { pickInteger, pickItem: items => items[pickInteger(items.length)] };
};
