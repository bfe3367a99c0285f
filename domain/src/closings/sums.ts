import { negate, type Kurus } from '../money';
import type { Language } from '../text';
import { remainderAfter, type ClosingCash } from './rules';
import type { Statement } from './statement';

export const SUM_NAMES = {
  carriedForward: { tr: 'Önceki dönemden devir', en: 'Brought forward' },
  received: { tr: 'Alınan avans', en: 'Advances received' },
  handedOn: { tr: 'Aktarılan', en: 'Handed on' },
  advance: { tr: 'Avanstan harcanan', en: 'Spent from advances' },
  advanceBalance: { tr: 'Avans bakiyesi', en: 'Advance balance' },
  pocket: { tr: 'Cepten harcanan', en: 'Spent from own pocket' },
  company: { tr: 'Şirketin ödediği', en: 'Paid by the company' },
  toSettle: { tr: 'Kalan', en: 'Remainder' },
  cashReturned: { tr: 'Nakit iadesi', en: 'Cash returned' },
  cashPaidOut: { tr: 'Yapılan ödeme', en: 'Cash paid out' },
  remainder: { tr: 'Sonraki döneme devir', en: 'Carried forward' },
} satisfies Record<string, Record<Language, string>>;

/** A line of a statement's arithmetic. A total is the sum of the lines above it that are not totals. */
export interface Sum {
  name: keyof typeof SUM_NAMES;
  amount: Kurus;
  isTotal: boolean;
}

const term = (name: Sum['name'], amount: Kurus): Sum => ({ name, amount, isTotal: false });
const total = (name: Sum['name'], amount: Kurus): Sum => ({ name, amount, isTotal: true });

/** How a statement comes to its remainder, for the screen and the paper alike. Lines that few have show only when used. */
export const sumsOf = ({ carriedForward, received, handedOn, spent, advanceBalance, toSettle }: Statement): Sum[] => [
  term('carriedForward', carriedForward),
  term('received', received),
  ...(handedOn ? [term('handedOn', negate(handedOn))] : []),
  term('advance', negate(spent.advance)),
  ...(spent.pocket ? [total('advanceBalance', advanceBalance), term('pocket', negate(spent.pocket))] : []),
  total('toSettle', toSettle),
];

export const closingSumsOf = (covered: Statement, cash: ClosingCash): Sum[] => [
  ...sumsOf(covered),
  ...(cash.cashReturned || !cash.cashPaidOut ? [term('cashReturned', negate(cash.cashReturned))] : []),
  ...(cash.cashPaidOut ? [term('cashPaidOut', cash.cashPaidOut)] : []),
  total('remainder', remainderAfter(covered, cash)),
];
