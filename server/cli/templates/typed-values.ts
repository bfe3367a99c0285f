import { MAX_AMOUNT } from '@set-defteri/domain/books';
import { parseDay, type Day } from '@set-defteri/domain/calendar';
import { kurus, negate, parseMoney, type Kurus } from '@set-defteri/domain/money';
import { VatRate } from '@set-defteri/domain/tax';
import { fold, storable } from '@set-defteri/domain/text';

/** Reads one kind of value, as people and programs write it. */
export interface Kind<Value> {
  /** Undefined where it cannot be read, or could mean two things. */
  read(given: string | number): Value | undefined;
  wanted: string;
}

const MAX_TEXT_LENGTH = 500;

/** A season has few different days and rates, so each is read once. */
function remembered<Value>(read: (typed: string) => Value | undefined): Kind<Value>['read'] {
  const known = new Map<string | number, Value | undefined>();
  return (given) => known.get(given) ?? known.set(given, read(String(given))).get(given);
}

/** Latin letters and plain punctuation, which need no cleaning. */
const PLAIN = /^[ -~¡-ſ]*$/;

const cleaned = (text: string) => (PLAIN.test(text) ? text : storable(text).replaceAll('\u00a0', ' ').normalize());

export const TEXT: Kind<string> = {
  wanted: `text of at most ${MAX_TEXT_LENGTH} characters`,
  read: (given) => (String(given).length <= MAX_TEXT_LENGTH ? cleaned(String(given)) : undefined),
};

export const MONEY: Kind<Kurus> = {
  wanted: 'in lira, up to 10000000, with at most two decimals: 1250.50 or "1.250,50"',
  read(given) {
    if (typeof given === 'number') {
      const hundredths = Math.round(given * 100);
      return Math.abs(hundredths) <= MAX_AMOUNT && Math.abs(given * 100 - hundredths) < 0.001
        ? kurus(hundredths)
        : undefined;
    }
    const unsigned = given.replace(/^[-−]|^\((.*)\)$/, '$1');
    const parsed = parseMoney(unsigned, 'tr');
    if (!parsed.ok || parsed.amount > MAX_AMOUNT) return undefined;
    return unsigned === given ? parsed.amount : negate(parsed.amount);
  },
};

/** A program may hand over VAT as it came out of a division. */
export const VAT: Kind<Kurus> = {
  wanted: 'in lira, such as 208.42',
  read: (given) => MONEY.read(typeof given === 'number' ? Math.round(given * 100) / 100 : given),
};

export const RATE: Kind<number> = {
  wanted: 'a percentage, such as 20',
  read: remembered((typed) => {
    const rate = VatRate.safeParse(Number(typed.replace('%', '').replace(',', '.'))).data;
    // 0.2 may be meant as 20%.
    return rate && rate < 1 ? undefined : rate;
  }),
};

export const DAY: Kind<Day> = {
  wanted: 'a day, such as 2026-05-14 or 14.05.2026',
  read: remembered((typed) => parseDay(typed.replace(/[T ]\d\d?:\d\d.*/, '')) ?? undefined),
};

export const oneOf = <Value extends string>(options: Value[]): Kind<Value> => ({
  wanted: `one of ${options.join(', ')}`,
  read: remembered((typed) => options.find((option) => option === fold(typed))),
});
