import { SURE } from '@set-defteri/domain/scans';
import { become, holding, type Candidate } from './candidates';
import { says } from './meanings';
import { readsColumn } from './sheet-view';

const USUAL_RATES = [1, 8, 10, 18, 20];
/** As in `/100` or `(1+H9)`. The digits of `F11+G11` are only a row's. */
const AS_RATE = /(?<![\w$])(?:100\b|1\+)|\+1\b/;

/** A bare `KDV` is the rate or the amount, and a bare `%` may be neither. */
export function tellRateFromVat(candidates: Candidate[]): void {
  for (const part of ['vat', 'net'] as const) {
    const [only, another] = holding(candidates, `${part}1`, `${part}10`, `${part}20`);
    if (!another) become(only, `${part}Amount`, 0.85);
  }
  const looksLikeRate = ({ first, samples, holdsMoney, column }: Candidate) =>
    first?.format === 'percent' ||
    (!first?.formula &&
      !holdsMoney &&
      samples.length > 0 &&
      samples.every(({ number = 0, text }) => USUAL_RATES.includes(number) || text.includes('%'))) ||
    (!first?.formula &&
      candidates.some((other) => readsColumn(other.first, column) && AS_RATE.test(other.first?.formula ?? '')));
  for (const rate of holding(candidates, 'vatRate')) {
    if (USUAL_RATES.includes(Number(rate.sense.numbers.join())) && !looksLikeRate(rate))
      become(rate, 'vatAmount', 0.85);
  }
  const bare = holding(candidates, 'vatAmount').filter(({ score }) => score <= 0.8);
  const isOneOfTwo = holding(candidates, 'vatAmount').length > 1;
  if (!holding(candidates, 'vatRate').some(({ sense }) => says(sense, 'vat'))) {
    become(bare.find(looksLikeRate) ?? (isOneOfTwo ? bare[0] : undefined), 'vatRate', 0.8);
  }
  for (const rate of holding(candidates, 'vatRate').filter(({ sense }) => !says(sense, 'vat'))) {
    const vats = holding(candidates, 'vatAmount');
    if (vats.some(({ column }) => Math.abs(column - rate.column) === 1)) continue;
    if (holding(candidates, 'quantity')[0]) become(rate, 'unitPrice');
    else if (holding(candidates, 'currency')[0]) become(rate, 'exchangeRate');
    else if (!vats[0] || rate.sense.unknownWords > 0) become(rate, null);
  }
}

/** `Tutar` beside `KDV` and `Toplam` is the net amount. Beside `Adet` or `Kur`, it is what the total is worked out from. */
export function tellNetFromGross(candidates: Candidate[]): void {
  const looksPlain = holding(candidates, 'amount').filter(({ holdsMoney, first }) => !holdsMoney && !first?.formula);
  if (looksPlain.length < holding(candidates, 'amount').length) for (const plain of looksPlain) plain.score -= 0.15;

  const [best, second] = holding(candidates, 'amount');
  const vatColumn = holding(candidates, 'vatAmount')[0]?.column ?? 0;
  const comesBeforeVat = best && best.column < vatColumn && !says(best.sense, 'gross', 'total');
  if (comesBeforeVat && second && second.column > vatColumn && second.score > SURE) become(second, 'amount', 1);

  const [gross, ...others] = holding(candidates, 'amount').sort(
    (a, b) =>
      Number(readsColumn(b.first, a.column) && b.score >= SURE + 0.1) -
        Number(readsColumn(a.first, b.column) && a.score >= SURE + 0.1) ||
      b.score - a.score ||
      b.column - a.column,
  );
  const hasVat = holding(candidates, 'vatAmount', 'vatRate', 'vat20').length > 0;
  const factors = holding(candidates, 'quantity', 'exchangeRate');
  const isMultiplied = ({ column }: Candidate) =>
    candidates.some(
      ({ first }) => readsColumn(first, column) && factors.some((factor) => readsColumn(first, factor.column)),
    );
  for (const other of others) {
    if (isMultiplied(other)) become(other, 'unitPrice', other.score);
    else if (says(other.sense, 'foreign', 'currency', 'gross')) become(other, null);
    else if (hasVat && !holding(candidates, 'netAmount')[0]) become(other, 'netAmount', 0.8);
    else
      become(
        other,
        readsColumn(gross?.first, other.column) && !holding(candidates, 'categoryAmount')[0] ? 'unitPrice' : null,
      );
  }
  if (!gross && !hasVat) become(holding(candidates, 'netAmount')[0], 'amount');

  const addsVat = holding(candidates, 'vatAmount', 'vatRate').some(({ column }) => readsColumn(gross?.first, column));
  const [net] = holding(candidates, 'netAmount');
  const makesNet = ({ column }: Candidate) =>
    addsVat || (readsColumn(net?.first, column) && !/[-/]/.test(net?.first?.formula ?? ''));
  for (const price of holding(candidates, 'unitPrice').filter(makesNet)) price.field = 'netUnitPrice';
  for (const category of holding(candidates, 'categoryAmount').filter(makesNet)) category.field = 'categoryNet';
}
