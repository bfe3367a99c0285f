import { DefaultCategory } from '@set-defteri/domain/categories';
import type { VatLine } from '@set-defteri/domain/tax';
import { CHAINS } from '../words/chains';
import { GOODS } from '../words/goods';
import { SECTORS, TRADES } from '../words/trades';
import { isTotal, type Entry } from './entries';
import { CONFIDENCE } from './finding';
import { isAddress } from './header';
import { anyOf } from './vocabulary';
import { plain } from './transcript';
import { amountOf } from './vat-splits';

const KEYWORDS = DefaultCategory.options.map((category) => ({
  category,
  chains: anyOf(CHAINS[category]),
  trades: anyOf(TRADES[category]),
  sectors: anyOf(SECTORS[category] ?? []),
  goods: anyOf([...GOODS[category], ...TRADES[category].filter((word) => !word.startsWith('market'))]),
}));

/** What gives a trade away where no word does: a taxi's plate, whose letters begin with T, and a pump's litres. */
const SIGNS: Partial<Record<DefaultCategory, RegExp>> = {
  taxi: /\b\d\d ?T(?!L\b)[A-Z]{0,2} ?\d{2,4}\b/,
  transport: /\d[.,]\d{2,3} ?LT\.? ?X|^\d\d ?[A-SU-Z][A-Z]{0,2} ?\d{2,4}$/,
};

/** These hold another category's keyword. */
const withoutFalseFriends = (text: string) =>
  text.replace(/TAKSI[TM](?!ETRE)|E-? ?POSTA|ILETISIM ?MERKEZ|.*POSET.*/g, '');

/** The rows between the address and the total. */
function bodyOf(entries: Entry[]): Entry[] {
  const end = entries.findIndex((entry) => isTotal(entry) && entry.figures.length > 0);
  const start = entries.findIndex(({ row }) => isAddress(row.text)) + 1;
  const body = entries.slice(start < end || end < 0 ? start : 0, end < 0 ? undefined : end);
  return body.filter(({ role, row }) => role === 'item' || !isAddress(row.text));
}

/** A priced item says more than a heading or the small print. */
const weightOf = (entries: Entry[]) => entries.reduce((sum, { role }) => sum + (role === 'item' ? 2 : 1), 0);

/** What was bought says most, then the shop's name. Food is the only thing that a crew buys at the lowest rate. */
export function findCategory(
  names: string,
  looks: Entry[][],
  vatLines: VatLine[],
): { value: DefaultCategory; confidence: number } {
  const name = withoutFalseFriends(plain(names)).replace(/(?<=YAPI) (?=MARKET)/, '');
  const body = looks.flatMap(bodyOf);
  const counts = KEYWORDS.map(({ goods }) =>
    weightOf(body.filter(({ row }) => goods.test(withoutFalseFriends(row.text)))),
  );
  const hits = counts.reduce((sum, count) => sum + count, 0);
  const shareAt = (...rates: number[]) =>
    amountOf(vatLines.filter(({ rate }) => rates.includes(rate))) / (amountOf(vatLines) || 1);

  const [best, second] = KEYWORDS.map(({ category, chains, trades, sectors }, index) => {
    const forName = chains.test(name)
      ? 4.5
      : trades.test(name)
        ? 4
        : Number(sectors.test(name) || body.some(({ row }) => sectors.test(row.text))) * 1.5;
    const forRates = category === 'meals' ? 3 * shareAt(1) + shareAt(8, 10) : 0;
    const forSign = looks.flat().some(({ row }) => SIGNS[category]?.test(row.text)) ? 2 : 0;
    return { category, score: forName + forRates + forSign + (5 * (counts[index] ?? 0)) / (hits || 1) };
  }).toSorted((a, b) => b.score - a.score);

  if (!best || !second || best.score < 0.5) return { value: 'other', confidence: CONFIDENCE.guessed };
  const isClear = best.score >= 2.5 && best.score - second.score >= 2;
  return { value: best.category, confidence: isClear ? CONFIDENCE.clear : CONFIDENCE.likely };
}
