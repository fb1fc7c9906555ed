import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  function nextFloat(min = 0, max = 1): number {
    return min + uniformFloat64(generator) * (max - min);
  }

  /** Both bounds are inclusive. */
  function nextInt(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  function nextBoolean(trueProbability = 0.5): boolean {
    return nextFloat() < trueProbability;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInt(0, Math.max(0, items.length - 1))];
    if (item === undefined) throw new Error('pickItem requires a non-empty `items` array');
    return item;
  }

  return { nextFloat, nextInt, nextBoolean, pickItem };
}
