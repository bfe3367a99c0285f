import { addDays, makeDay, type Day } from '@set-defteri/domain/calendar';
import { taxLawOn, type VatLine } from '@set-defteri/domain/tax';
import { CONFIDENCE, NOT_FOUND, type Finding } from './finding';
import { clarityOfDigits, lettersOf, withDigitsMended, type Row, type Transcript } from './transcript';

const MONTHS = 'OCA|JAN SUB|FEB MAR NIS|APR MAY HAZ|JUN TEM|JUL AGU|AUG EYL|SEP EKI|OCT KAS|NOV ARA|DEC'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})[A-Z]{0,6}`;
const MARK = String.raw`\s?[./-]\s?`;
/** A worn mark is read as any other, as a gap, or as a stroke of a digit. */
const WORN_MARK = String.raw`(?:[\s.,:;/'-]{0,3}|[17])`;
/** The time may follow with no gap. */
const END = String.raw`(?=$|[^\d:]|:\D|:?\d\d:\d\d)`;

/** Each way of writing a date, and how far a match can be trusted to be one. */
const SPELLINGS: readonly [RegExp, number][] = (
  [
    [String.raw`(?<!\d)(?<day>\d\d?)${MARK}(?<month>\d\d?)${MARK}(?<year>20\d\d)${END}`, 1],
    [String.raw`(?<![\d./-])(?<year>20\d\d)${MARK}(?<month>\d\d)${MARK}(?<day>\d\d)${END}`, 1],
    [
      String.raw`(?<![\d./-])(?<day>\d\d)(?<mark>[./-]) ?(?<month>\d\d)\k<mark> ?(?<year>\d\d)(?![./-]\d+[./-])${END}`,
      1,
    ],
    [String.raw`(?<!\d)(?<day>\d\d?)[\s./-]*${MONTH}[\s.,/-]*(?<year>20\d\d)${END}`, 1],
    [String.raw`\b${MONTH}\.? (?<day>\d\d?), ?(?<year>20\d\d)`, 1],
    [String.raw`(?<!\d)(?<day>\d ?\d)${WORN_MARK}(?<month>\d ?\d)${WORN_MARK}(?<year>2 ?[08] ?\d ?\d)${END}`, 0.7],
    [String.raw`(?<day>\d\d)${MARK}(?<month>\d\d)${MARK}(?<year>20\d\d)(?!\d\b)`, 0.7],
    // A year with a digit too many.
    [String.raw`(?<day>\d\d)${MARK}(?<month>\d\d)${MARK}(?<year>20\d\d)`, 0.5],
    [String.raw`(?<![\d./-])(?<day>\d\d)[.,/-](?<month>\d\d)[.,/-](?<year>\d\d)(?=\s+\d\d:\d\d)`, 0.7],
    // A year that has lost one of its first two digits.
    [String.raw`(?<![\d./-])(?<day>\d\d)${MARK}(?<month>\d\d)${MARK}[\s.]?[20] ?(?<year>\d\d)${END}`, 0.5],
  ] as const
).map(([source, trust]) => [new RegExp(source, 'g'), trust]);

const OWN_DATE = /(FATURA|ZEN.E[NM]+E|BELGE|FIS|ISLEM)TARIH/;
const OTHER_DATE =
  /SON(ODEME|IADE)|DEGISIM|TAKSIT$|HAREKET|VADE|GIRIS|GELIS|SIPAR.S|IRSALIYE|SEVK|GONDERI|GECERLI|KADAR|TESLIM|DONEM|SONRAKI|SKT|SEFER|KALKIS|CHECKIN|ARRIVAL|DUE/;
const EARLIEST = '2010';

export interface DateMention {
  day: Day;
  clarity: number;
  /** How strongly its label says that this is the document's own date. */
  standing: number;
}

/** A slashed zero is read as 8, 6 or 9. No day or month begins with those. */
const withZero = (digits: string) => Number(digits.replace(' ', '').replace(/^[689](?=\d)/, '0'));

function dayFrom({ day = '', month = '', year = '' }: Record<string, string>): Day | null {
  const monthNumber = MONTHS.findIndex((names) => names.includes(month)) + 1 || withZero(month);
  return makeDay(2000 + Number(year.replaceAll(' ', '').slice(-2)), monthNumber, withZero(day));
}

export function datesIn(row: Row): DateMention[] {
  const mentions: DateMention[] = [];
  // A lone digit before a date's first digit belongs to the day.
  let text = withDigitsMended(row.text).replace(/(?<=^|[\s:])([0-3]) (\d[./-]\d\d[./-])/, ' $1$2');
  for (const [spelling, trust] of SPELLINGS) {
    for (const { 0: written, index, groups = {} } of text.matchAll(spelling)) {
      const day = dayFrom(groups);
      if (!day || day < EARLIEST || (/^\d+$/.test(written) && !text.includes('TARI'))) continue;
      const label = lettersOf(row.text.slice(Math.max(0, index - 28), index));
      const isOther = OTHER_DATE.test(label) || /KADAR|GECERLI/.test(row.text);
      const standing = isOther ? 0.05 : OWN_DATE.test(label) ? 3 : /CIKIS|AYRILIS|ODEME/.test(label) ? 0.3 : 1;
      mentions.push({ day, clarity: trust * clarityOfDigits(row, index, written.length), standing });
      text = text.slice(0, index) + '_'.repeat(written.length) + text.slice(index + written.length);
    }
  }
  return mentions;
}

/** Barcodes and transaction numbers often hold the day. They can back one that was read, but not offer their own. */
function echoOf(day: Day, rows: Row[]): DateMention[] {
  const forms = [day.slice(2).replaceAll('-', ''), day.split('-').toReversed().join('')];
  const numbers = rows.flatMap(({ text }) => text.match(/\d{12,}/g) ?? []);
  return numbers.some((number) => forms.some((form) => number.includes(form)))
    ? [{ day, clarity: 1, standing: 2 }]
    : [];
}

/**
 * Every printing and every reading of a date votes for it. A day still to come is hardly ever right, nor one on which
 * the document's VAT rates were not in force.
 */
export function findDate(looks: Transcript[], today: Day, vatLines: VatLine[] = []): Finding<Day> {
  const rows = [...new Set(looks.flat())];
  const mentions = rows.flatMap(datesIn);
  const isPossible = (day: Day) =>
    day <= addDays(today, 1) && vatLines.every(({ rate }) => taxLawOn(day).vatRates.includes(rate));
  const [best, rival] = [...new Set(mentions.map(({ day }) => day))]
    .map((day) => {
      const own = mentions.filter((mention) => mention.day === day);
      if (own.some(({ standing }) => standing >= 1)) own.push(...echoOf(day, rows));
      const votes = own.reduce((sum, mention) => sum + mention.standing * (0.2 + mention.clarity), 0);
      return { day, own, votes: isPossible(day) ? votes : votes / 10 };
    })
    .toSorted((a, b) => b.votes - a.votes);
  if (!best) return NOT_FOUND;

  const readings = best.own.filter(({ standing }) => standing >= 0.3).map((mention) => mention.clarity);
  const isUnrivalled = isPossible(best.day) && best.votes >= 2.5 * (rival?.votes ?? 0);
  if (!isUnrivalled) return { value: best.day, confidence: CONFIDENCE.guessed };
  if (readings.reduce((sum, next) => sum + next ** 2, 0) >= 1.5)
    return { value: best.day, confidence: CONFIDENCE.confirmed };
  return { value: best.day, confidence: Math.max(...readings) >= 0.98 ? CONFIDENCE.clear : CONFIDENCE.likely };
}
