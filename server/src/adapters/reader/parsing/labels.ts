import { distance } from 'fastest-levenshtein';
import { blurred, joined, lettersOf, type Print, type Row } from './transcript';

/** What a row's words say that its figure is. */
export type Label =
  | 'payable'
  | 'total'
  | 'subtotal'
  | 'net'
  | 'vat'
  | 'other_tax'
  | 'discount'
  | 'cash'
  | 'card'
  | 'change'
  | 'charge'
  | 'irrelevant';

/** What tills print, matched even with a letter or two misread. */
const WORDINGS: readonly [string, Label][] = [
  ['TOPLAM', 'total'],
  ['TOPKDV', 'vat'],
  ['TOPLAMKDV', 'vat'],
  ['KDVTOPLAMI', 'vat'],
  ['KDVLITOPLAM', 'total'],
  ['KDVSIZTOPLAM', 'net'],
  ['ARATOPLAM', 'subtotal'],
  ['GENELTOPLAM', 'payable'],
  ['ODENECEKTUTAR', 'payable'],
  ['FATURATUTARI', 'payable'],
  ['TOPLAMTUTAR', 'total'],
  ['HESAPLANANKDV', 'vat'],
  ['MALHIZMETTOPLAMTUTARI', 'net'],
  ['VERGILERDAHILTOPLAMTUTAR', 'total'],
  ['KREDIKARTI', 'card'],
  ['KREDI', 'card'],
  ['NAKIT', 'cash'],
  ['PARAUSTU', 'change'],
  ['TUTAR', 'charge'],
];

/** For any other wording. The first match holds. */
const PATTERNS: readonly [RegExp, Label][] = [
  [
    /PUAN|BONUS|BAKIYE|CHIPPARA|PARAFPARA|KARTLIRA|KAZAN[CDI]|LIMIT|KALAN|TASARRUF|TEVKIFAT|DOVIZKURU|ONCEKI/,
    'irrelevant',
  ],
  [/TOPLAM(ADET|MIKTAR|URUN|LITRE|KM|SURE|MESAFE)|BIRIMFIYAT|TAKSIT(TUTAR|$)|GECMISBORC|KAY.?PB/, 'irrelevant'],
  // A table's heading, or a remark that VAT is included.
  [/K[DO][VY].*K[DO][VY]|KDVORAN|DAHILDIR$/, 'irrelevant'],
  [/PARAUST|^CHANGE/, 'change'],
  [/ODENECEK|GENELTOP|FATURA(TUTARI|TOPLAMI)|GRANDTOTAL|(AMOUNT|TOTAL|BALANCE)DUE/, 'payable'],
  [/(KDV|VERGI|VERGILER)DAH|KDVLI/, 'total'],
  [/MATRAH|HARIC|KDVSIZ|VERGISIZ|(MAL|HIZMET)TOPLAM|NETTUTAR/, 'net'],
  [/ARATOP|NETTOPLAM|SUBTOTAL|BRUT/, 'subtotal'],
  [/NDIRIM|ISKONTO|PROMOSYON|DISCOUNT/, 'discount'],
  [/KONAKLAMAVER|ILETISIMVER|^(HESAPLANAN)?(OIV|OTV)|TELSIZ|DAMGAVER|VERGILERTOP|TOPLAMVERGI/, 'other_tax'],
  [/KDV|KATMADEGER|GERCEKUSUL|^(TOP(LAM)?)?K[DO][VUY]$|^(TOTAL|SALES)?(VAT|TAX)$|MWST/, 'vat'],
  [/TOPLAM|^T[OC][PF]$|^TOTAL(AMOUNT|EUR|USD|GBP)?$|^SUMME|^GESAMT/, 'total'],
  [/NAKIT|^CASH|^ALINAN|^VERILEN/, 'cash'],
  [/KREDI|KARTI?$|POS$|BANK|^VISA|MASTERCARD|^GARANTI|MULTINET|SODEXO|PLUXEE|EDENRED|^TICKET|CARD$|METROPOL/, 'card'],
  [/TUTAR|UCRETI?$|BEDELI?$|ODENEN|TAHSIL|^FIYAT|^AMOUNT/, 'charge'],
];

const SHAPES = WORDINGS.map(([wording, label]) => ({ shape: blurred(wording), label }));

function closestWording(letters: string): Label | undefined {
  const own = blurred(letters);
  const near = SHAPES.map(({ shape, label }) => ({ label, faults: distance(own, shape) / shape.length }));
  return near.filter(({ faults }) => faults <= 0.2).toSorted((a, b) => a.faults - b.faults)[0]?.label;
}

const labelFor = (letters: string) =>
  closestWording(letters) ?? PATTERNS.find(([pattern]) => pattern.test(letters))?.[1];

/** The last words of a row. On an invoice, a note far to their left is no part of them. */
function lastWords({ cells }: Row): Print {
  const worded = cells.filter(({ text }) => lettersOf(text).length > 2);
  const start = worded.findLastIndex(({ place }, at) => place.left - (worded[at - 1]?.place.right ?? -Infinity) > 4);
  return joined(worded.slice(start), ' ');
}

/** Each cell is tried too, since print that shows through the paper adds stray ones. */
export const labelOf = (row: Row): Label | null =>
  [lastWords(row), row, ...row.cells].map(({ text }) => labelFor(lettersOf(text))).find(Boolean) ?? null;
