import { Day, formatNumericDay, parseDay } from '@set-defteri/domain/calendar';
import { formatMoney, lira, parseMoney } from '@set-defteri/domain/money';
import { Reading } from '@set-defteri/domain/scans';
import { Addresses } from '@set-defteri/domain/team';
import { expect } from 'vitest';
import { drawInvoice, particularsOf } from '../../dev/receipts';
import { tillRoll } from '../../dev/receipts/till-roll';
import { evidenceIn, interpret } from '../../src/adapters/reader/parsing/interpret';
import { invoiceCodeAmong } from '../../src/adapters/reader/parsing/invoice-code';
import { openPages } from '../../src/core/pictures';
import { damageText } from './damage';
import { trials } from './trials';

const oneOf = (samples) => (chance) => damageText(chance.pick(samples), chance);

trials(
  'an amount is refused or reads back the same',
  500,
  oneOf(['1.250,50', '1,250.50 TL', '₺ 12', '0,5']),
  (typed) => {
    for (const language of ['tr', 'en']) {
      const parsed = parseMoney(typed, language);
      if (parsed.ok) expect(parseMoney(formatMoney(parsed.amount, language), language)).toEqual(parsed);
    }
  },
);

trials(
  'a date is refused or reads back the same',
  500,
  oneOf(['03.04.2026', '3/4/26', '3 Nisan 2026', '2026-04-03']),
  (typed) => {
    const day = parseDay(typed);
    if (day) expect(parseDay(formatNumericDay(Day.parse(day)))).toBe(day);
  },
);

trials(
  'pasted addresses are refused or read back the same',
  200,
  oneOf(['"Efe Yalçın" <efe@example.com>; can@example.com']),
  (typed) => {
    const { data } = Addresses.safeParse(typed);
    if (data) expect(Addresses.parse(data.join())).toEqual(data);
  },
);

const SALE = {
  merchant: 'Gündoğusu Market',
  date: '2026-05-14',
  items: [
    { name: 'Su', detail: '48 AD X 7,50', amount: lira(360), vatRate: 1 },
    { name: 'Karton bardak', amount: lira(1200), vatRate: 20 },
  ],
};
const rollText = (payment) =>
  tillRoll(particularsOf({ ...SALE, payment }))
    .map(({ text }) => [text].flat().join(' '))
    .join('\n');
const [{ text: INVOICE }] = await openPages(await drawInvoice({ ...SALE, qr: false }));
const CODE = JSON.stringify({
  vkntckn: particularsOf(SALE).taxId,
  tip: 'SATIS',
  tarih: SALE.date,
  no: 'EAR2026000000042',
  parabirimi: 'TRY',
  'kdvmatrah(1)': '356.44',
  'hesaplanankdv(1)': '3.56',
  'kdvmatrah(20)': '1000.00',
  'hesaplanankdv(20)': '200.00',
  vergidahil: '1560.00',
  odenecek: '1560.00',
});

function expectSoundReading(evidence) {
  const { amount, vatAmount, vatLines } = Reading.parse(interpret(evidence, '2026-05-15'));
  const sum = (part) => vatLines.reduce((total, line) => total + line[part], 0);
  if (vatLines.length > 0) expect([sum('amount'), sum('vat')]).toEqual([amount, vatAmount]);
}

trials(
  "a receipt's text gives a reading that adds up",
  200,
  oneOf([rollText('cash'), rollText('card'), INVOICE]),
  (text) => expectSoundReading(evidenceIn(text)),
);

trials('a QR code gives a reading that adds up', 200, oneOf([CODE]), (code) => {
  for (const text of ['', INVOICE]) expectSoundReading({ ...evidenceIn(text), code: invoiceCodeAmong([code]) });
});
