import type { RandomSource } from "./types";

const MODULUS = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
/** Spreads consecutive seeds over the state space, so that their first values differ. */
const SEED_MULTIPLIER = 2_654_435_761;

/** Returns a linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = Math.abs(Math.imul(seed, SEED_MULTIPLIER));
  return () => {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
