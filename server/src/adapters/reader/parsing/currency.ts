import type { Row } from './transcript';

const CODES = 'EUR|USD|GBP|CHF|BGN|GEL|AZN|RUB|AED|SAR|HUF|CZK|PLN|RON|RSD|SEK|NOK|DKK|JPY|CAD';
const CODE_FOR: Record<string, string> = { TL: 'TRY', '₺': 'TRY', '€': 'EUR', EURO: 'EUR', $: 'USD', '£': 'GBP' };
const SIGN = `(?<![A-Z])(?:TL|TRY|EURO|${CODES})(?![A-Z])|[₺€$£]`;
const BESIDE_FIGURE = new RegExp(String.raw`(?<=[.,]\d\d\s*)(?:${SIGN})|(?:${SIGN})(?=[\s:)]*\d[\d.,]*[.,]\d\d)`);

/** A fiscal till counts only in lira, though its star is sometimes read as `$`. */
const TILL = /TOP ?KDV|F[I1]S ?N[O0]|EKU ?N[O0]/;
const TURKISH = /KDV|TOPL|TUTAR|TARIH|SAAT|UCRET|NAKIT|KREDI|SATIS|FATURA/;

function currencyOn(rows: readonly Row[]): string | undefined {
  const sign = rows.map(({ text }) => BESIDE_FIGURE.exec(text)?.[0]).find(Boolean);
  return sign && (CODE_FOR[sign] ?? sign);
}

/** Null for a foreign document that does not name its currency. */
export function findCurrency(rows: readonly Row[], totalRows: readonly Row[]): string | null {
  const has = (words: RegExp) => rows.some(({ text }) => words.test(text));
  if (has(TILL)) return 'TRY';
  return currencyOn(totalRows) ?? currencyOn(rows) ?? (has(TURKISH) ? 'TRY' : null);
}
