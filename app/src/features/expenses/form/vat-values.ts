import type { ExpenseFields } from '@set-defteri/domain/books';
import { singleVatRate } from '@set-defteri/domain/expenses';
import { formatMoney, parseMoney, SEPARATORS, sumOf, ZERO, type Kurus } from '@set-defteri/domain/money';
import { followsFormula, VatRate, vatWithin, type VatLine } from '@set-defteri/domain/tax';
import type { Language } from '@set-defteri/domain/text';
import * as z from 'zod';

export const OTHER_RATE = 'other';
export const MIXED_RATES = 'mixed';

/** Null while it follows the formula. Once typed or printed, it stays. */
const TypedVat = z.string().nullable();

export const VatValues = z.object({
  /** One of the offered rates, `OTHER_RATE` or `MIXED_RATES`. */
  vatRate: z.string(),
  otherRate: z.string(),
  vatAmount: TypedVat,
  /** A row for each rate that a mixed document may have. One left blank is dropped. */
  vatRows: z.array(z.object({ rate: z.number(), amount: z.string(), vat: TypedVat })),
});
export type VatValues = z.infer<typeof VatValues>;

type Vat = Pick<ExpenseFields, 'vatAmount' | 'vatLines'>;

/** Where the fields say nothing of VAT, it follows the formula at the general rate, which is the highest. */
export function vatValuesOf(
  { vatAmount, vatLines = [], source }: Partial<ExpenseFields>,
  offeredRates: readonly number[],
  language: Language,
): VatValues {
  const typed = (amount: Kurus) => formatMoney(amount, language);
  const stated = (line: VatLine) =>
    line.amount > 0 && (source === 'scan' || !followsFormula(line)) ? typed(line.vat) : null;
  const rowsFor = (lines: VatLine[]) =>
    [
      ...lines.map((line) => ({ rate: line.rate, amount: typed(line.amount), vat: stated(line) })),
      ...offeredRates
        .filter((rate) => !lines.some((line) => line.rate === rate))
        .map((rate) => ({ rate, amount: '', vat: null })),
    ].sort((a, b) => a.rate - b.rate);

  if (vatAmount !== undefined && singleVatRate({ vatLines }) === null) {
    return { vatRate: MIXED_RATES, otherRate: '', vatAmount: typed(vatAmount), vatRows: rowsFor(vatLines) };
  }
  const [line] = vatLines;
  const rate = line?.rate ?? Math.max(...offeredRates);
  const isOffered = offeredRates.includes(rate);
  return {
    vatRate: isOffered ? String(rate) : OTHER_RATE,
    otherRate: isOffered ? '' : String(rate).replace('.', SEPARATORS[language].decimal),
    vatAmount: line ? stated(line) : null,
    vatRows: rowsFor([]),
  };
}

function parseRate(typed: string): number | undefined {
  const digits = typed.replace(/[%\s]/g, '').replace(',', '.');
  return /^[\d.]+$/.test(digits) ? VatRate.safeParse(Number(digits)).data : undefined;
}

type Path = (string | number)[];

/** Always answers, so that the form can show VAT in the middle of typing. What it cannot read goes to `complain`. */
export function readVat(
  values: VatValues,
  amount: Kurus,
  language: Language,
  complain?: (path: Path, code: string) => void,
): Vat {
  function money(typed: string | null, ...path: Path): Kurus | undefined {
    const parsed = parseMoney(typed ?? '', language);
    if (!parsed.ok && parsed.problem !== 'required') complain?.(path, parsed.problem);
    return parsed.ok ? parsed.amount : undefined;
  }

  if (values.vatRate !== MIXED_RATES) {
    const rate = parseRate(values.vatRate === OTHER_RATE ? values.otherRate : values.vatRate);
    if (rate === undefined) complain?.(['otherRate'], 'vat_rate_invalid');
    const vat = money(values.vatAmount, 'vatAmount') ?? vatWithin(amount, rate ?? 0);
    return { vatAmount: vat, vatLines: [{ rate: rate ?? 0, amount, vat }] };
  }

  const vatLines = values.vatRows.flatMap(({ rate, ...row }, index) => {
    const part = money(row.amount, 'vatRows', index, 'amount');
    return part ? { rate, amount: part, vat: money(row.vat, 'vatRows', index, 'vat') ?? vatWithin(part, rate) } : [];
  });
  if (vatLines.length > 0) return { vatAmount: sumOf(vatLines, (line) => line.vat), vatLines };

  if (!values.vatAmount?.trim()) complain?.(['vatAmount'], 'vat_total_needed');
  return { vatAmount: money(values.vatAmount, 'vatAmount') ?? ZERO, vatLines };
}
