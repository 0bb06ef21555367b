/** Returns a number in the open interval (0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator. `seed` is an integer from 1 to 2^31 − 2. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** The logistic approximation of the standard normal quantile, with slightly heavier tails. */
export function getNormalQuantile(probability: number): number {
  return Math.log(probability / (1 - probability)) / 1.702;
}
