import type { Day } from '@set-defteri/domain/calendar';
import { add, parseMoney, subtract, type Kurus } from '@set-defteri/domain/money';
import type { Reading } from '@set-defteri/domain/scans';
import { isValidTaxId, vatLine, type VatLine } from '@set-defteri/domain/tax';
import { datesIn } from './dates';
import { VAT_RATES } from './entries';
import { CONFIDENCE, NOT_FOUND } from './finding';
import type { Totals } from './totals';
import { plain, transcriptOf } from './transcript';
import { amountOf, stretchedTo, vatOf } from './vat-splits';

/** What the QR code of an e-Arşiv or e-Fatura invoice says. It does not name the merchant. */
export interface InvoiceCode extends Pick<Reading, 'currency' | 'kind' | 'documentNumber' | 'sellerTaxId' | 'ettn'> {
  date: Day | null;
  totals: Totals;
}

/** The code is meant to be JSON, but real ones lack quotes, commas and braces. */
function fieldsOf(code: string): Map<string, string> {
  const pairs = plain(code).matchAll(/([A-Z]+)\s*(?:\(\s*%?([\d.,]+)\s*\))?[\s"']*:[\s"']*((?:[^"',}]|,(?=\d))*)/g);
  const keyOf = (name: string, rate?: string) => (rate ? `${name}(${parseFloat(rate)})` : name);
  return new Map(Array.from(pairs, ([, name = '', rate, value = '']) => [keyOf(name, rate), value.trim()]));
}

function moneyOf(text = ''): Kurus | null {
  // Programs write no thousands marks, but some write more than two decimals.
  const parsed = parseMoney(text.replace(/^(\d+[.,]\d\d)\d+$/, '$1'), 'en');
  return parsed.ok ? parsed.amount : null;
}

function totalsOf(fields: Map<string, string>): Totals | null {
  const withTaxes = moneyOf(fields.get('VERGIDAHIL'));
  const amount = moneyOf(fields.get('ODENECEK')) || withTaxes;
  if (!amount) return null;

  // Going by the legal rates leaves out a withheld share that is written as a rate.
  const lines = VAT_RATES.toSorted((a, b) => a - b).flatMap((rate): VatLine[] => {
    const [net, vat] = ['KDVMATRAH', 'HESAPLANANKDV'].map((name) => moneyOf(fields.get(`${name}(${rate})`)));
    return net && typeof vat === 'number' ? [{ rate, amount: add(net, vat), vat }] : [];
  });
  const isSound = lines.every((line) => stretchedTo(line.amount, [line]));
  const untaxed = subtract(amount, amountOf(lines.filter(({ rate }) => rate > 0)));
  const withUntaxed =
    untaxed > 0 && lines.length > 0 ? [vatLine(untaxed, 0), ...lines.filter(({ rate }) => rate > 0)] : [];
  // With withholding, less is paid than is invoiced, and a person must say which of the two to book.
  const confidence = amount < (withTaxes ?? amount) ? CONFIDENCE.likely : CONFIDENCE.confirmed;
  return {
    amount: { value: amount, confidence },
    vat: lines.length > 0 ? { value: vatOf(lines), confidence: isSound ? confidence : CONFIDENCE.likely } : NOT_FOUND,
    vatLines: stretchedTo(amount, lines) ?? withUntaxed,
    rows: [],
  };
}

/** Null for any other QR code, such as a fuel pump's or a link. */
function parseInvoiceCode(code: string): InvoiceCode | null {
  const fields = fieldsOf(code);
  const totals = totalsOf(fields);
  const taxId = fields.get('VKNTCKN');
  if (!totals || taxId === undefined) return null;
  return {
    totals,
    date: transcriptOf(fields.get('TARIH') ?? '').flatMap(datesIn)[0]?.day ?? null,
    currency: /^(?!TRL)[A-Z]{3}$/.exec(fields.get('PARABIRIMI') ?? '')?.[0] ?? 'TRY',
    kind: fields.get('TIP')?.includes('IADE') ? 'refund' : 'purchase',
    documentNumber: /^[A-Z\d]{1,32}$/.exec(fields.get('NO') ?? '')?.[0] ?? null,
    sellerTaxId: isValidTaxId(taxId) ? taxId : null,
    ettn: /^[\dA-F-]{36}$/.exec(fields.get('ETTN') ?? '')?.[0].toLowerCase() ?? null,
  };
}

export const invoiceCodeAmong = (codes: string[]): InvoiceCode | null =>
  codes.map(parseInvoiceCode).find(Boolean) ?? null;
