import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Every choice of one run, made from its seed. */
export function chanceFrom(seed) {
  let draws = 0;
  const bytes = () => createHash('md5').update(`${seed}/${draws++}`).digest();
  const random = () => bytes().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(random() * limit);

  return {
    random,
    below,
    newId: () => v4({ random: bytes() }),
    happens: (probability) => random() < probability,
    /** Undefined where there is nothing to pick. */
    pick: ([...items]) => items[below(items.length)],

    /** The name of one of `{ name: [weight, ...] }`. */
    weighted(table) {
      let point = random() * Object.values(table).reduce((sum, [weight]) => sum + weight, 0);
      return Object.keys(table).find((name) => (point -= table[name][0]) < 0);
    },
  };
}
