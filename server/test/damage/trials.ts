import { inspect } from 'node:util';
import { createContext, Script } from 'node:vm';
import { test } from 'vitest';
import { chanceFrom } from '../../../test/simulation/chance';

const [, first = '1', last] = /^(?:(\d+)-)?(\d+)$/.exec(process.env.DAMAGE_SEEDS || '1') ?? [];
const SEEDS = Array.from({ length: Number(last) - Number(first) + 1 }, (_, index) => Number(first) + index);
if (SEEDS.length === 0) throw new Error('DAMAGE_SEEDS must be a count such as 50, or a range such as 17-17');

const HANG_MS = 30_000;
const [caller, context] = [new Script('work()'), createContext()];

/** Nothing else can stop a loop or a regular expression that never yields. */
const unlessHung = (work) => caller.runInContext(Object.assign(context, { work }), { timeout: HANG_MS });

/** One test for each seed, in which `check` gets `count` inputs of `damaged`'s making. A failure shows its input. */
export function trials(name, count, damaged, check) {
  test.each(SEEDS)(`${name}, seed %i`, async (seed) => {
    for (let trial = 0; trial < count; trial++) {
      const input = await damaged(chanceFrom(`${name}/${seed}/${trial}`));
      try {
        await unlessHung(() => check(input));
      } catch (cause) {
        const shown = inspect(input, {
          depth: 8,
          maxStringLength: 1200,
          maxArrayLength: 4,
          breakLength: Infinity,
          compact: true,
        });
        throw new Error(`Trial ${trial} failed on ${shown}`, { cause });
      }
    }
  });
}
