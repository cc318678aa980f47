import {createHash} from 'node:crypto';

/** A repeatable stream of choices. Each actor has its own, so that timing does not shuffle them. */
export function createRandom(seed, actor) {
  let draws = 0;
  const next = () =>
    createHash('sha256')
      .update(`${seed}/${actor}/${draws++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: probability => next() < probability,
    pick: choices => choices[between(0, choices.length - 1)],
  };
}
