import { createHash } from 'node:crypto';

export interface Random {
  /** Uniform in [min, max). */
  between(min: number, max: number): number;
  /** Uniform over the integers from `min` to `max`, inclusive. */
  integer(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** A Lehmer generator: the same seed always gives the same sequence. */
export function createRandom(seed: string): Random {
  const modulus = 2 ** 31 - 1;
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (modulus - 1)) + 1;
  function between(min: number, max: number): number {
    state = (state * 48271) % modulus;
    return min + (state / modulus) * (max - min);
  }
  const integer = (min: number, max: number): number => Math.floor(between(min, max + 1));
  return {
    between,
    integer,
    pick: <Item>(items: readonly Item[]) => items[integer(0, items.length - 1)] as Item,
  };
}
