import type { Reading } from '@set-defteri/domain/scans';
import { isValidTaxId, type DocumentType } from '@set-defteri/domain/tax';
import { withoutBuyer } from './buyer';
import { isTotal, type Entry } from './entries';
import { withDigitsMended, type Row, type Transcript } from './transcript';

const TAX_OFFICE = /\bV\W{0,2}[DN]B?\b|V\.D|VKN|TCKN|VERGI|\bT\.? ?C\b|KIMLIK|MUKELLEF|KURUMLAR/;
const OTHER_NUMBER = /TEL|FAX|FAKS|GSM|SICIL|YER[I1]|TERM|REF|POS|BELGE|IBAN|ONAY/;

/** One number in ten passes the check by chance, so it must also stand where a seller's id does. */
function taxIdIn(transcript: Transcript): string | undefined {
  const rows = withoutBuyer(transcript).map(({ text }) => text);
  const header = rows.slice(
    0,
    Math.max(
      0,
      rows.findIndex((text) => /TARI|SAAT|FIS ?NO/.test(text)),
    ),
  );
  const idsIn = (text: string) =>
    [withDigitsMended(text), withDigitsMended(text).replace(/(?<=\d) (?=\d)/g, '')].flatMap(
      (form) => form.match(/(?<!\d)\d{10,11}(?!\d)/g) ?? [],
    );
  return [
    ...rows.filter((text) => TAX_OFFICE.test(text)).flatMap((text) => idsIn(text.slice(text.search(TAX_OFFICE)))),
    ...header.filter((text) => !OTHER_NUMBER.test(text)).flatMap(idsIn),
  ].find(isValidTaxId);
}

const TERMINAL_WORD =
  /ONAY(KOD|NO|NUMARA)|ISYERI(NO|ID|NUSHA)|TERMINAL(NO|ID)|BATCH|TEMASSIZ|KARTHAMILI|TUTARKARSILIGI|TAKSITLISATIS|ISLEMTUTARI/;

const lettersOfAll = (entries: Entry[]) => entries.map(({ letters }) => letters).join('\n');

/** A card terminal's slip that comes alone, with no trace of a till's receipt or an invoice. */
export function isBareCardSlip(entries: Entry[]): boolean {
  const letters = lettersOfAll(entries);
  const isTills = ({ role, rate, figures }: Entry) =>
    role === 'vat' || role === 'item' || rate !== null || figures.some(({ mark }) => mark === 'star');
  return TERMINAL_WORD.test(letters) && !/F.SN|KDV|EKUN|ZNO|FATURA|B.LG.F.S/.test(letters) && !entries.some(isTills);
}

function documentTypeOf(letters: string): DocumentType {
  if (/B.LG.F.S|MAL.DEGER.YOK/.test(letters)) return 'info_slip';
  if (/EARS.V|\bEFATURA|FATURA(NO|TAR|TIP)|\bETTN|\bEBILET\b|SERBESTMESLEK/.test(letters)) return 'invoice';
  return /F.SN|KDV|EKUNO/.test(letters) ? 'receipt' : 'none';
}

const WORN_NUMBER_LABEL = /\b(?:F\w?[S5$]?|[TEP]?[I1][S5$]) ?[NMH14]?(?:O|[0G](?=[\t :.]))/;

function numberIn(text: string, type: DocumentType): string | null {
  const invoice = /(?<![A-Z\d])(?!A0000)[A-Z][A-Z\d]{2}20\d{11}(?!\d)/.exec(text.replace(/(?<=\d) (?=\d)/g, ''))?.[0];
  const after = (label: RegExp) =>
    new RegExp(String.raw`${label.source}[\t :.#]*(?:\w[\t:]+ ?)?(\d{1,20})\b(?![:./-]\d)`).exec(text)?.[1];
  const receipt = after(/F[I1][S5$] ?N(?:O|0(?=\D))/) ?? after(WORN_NUMBER_LABEL);
  return (type === 'invoice' ? (invoice ?? receipt) : receipt) ?? after(/(?:FATURA|BELGE|BILET|MAKBUZ) ?N[O0]/) ?? null;
}

/** An id with no check digit is worth having only if every character was clear. */
function ettnIn(rows: Row[]): string | null {
  const clear = rows.filter(({ odds }) => odds.slice(-36).every((each) => each > 0.8));
  const ids = clear.map(({ text }) =>
    /[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}/.exec(text.replace(/\s/g, '').replaceAll('O', '0')),
  );
  return ids.find(Boolean)?.[0].toLowerCase() ?? null;
}

function paymentOf(entries: Entry[], letters: string): Reading['payment'] {
  const paid = ({ figures }: Entry) => figures.at(-1)?.amount ?? 0;
  const [largest] = entries
    .filter((entry) => ['cash', 'card'].includes(entry.role) && paid(entry) > 0)
    .toSorted((a, b) => paid(b) - paid(a));
  if (largest) return largest.role === 'cash' ? 'cash' : 'card';
  if (/KREDIKART|BANKAKART|\bKREDI\b/.test(letters) || TERMINAL_WORD.test(letters)) return 'card';
  return letters.includes('NAKIT') ? 'cash' : null;
}

/** Only a heading counts: the small print of many a sale speaks of refunds. */
const REFUND =
  /\b(SATIS|URUN)?IADE(SI|FISI|FATURASI|BELGESI|ISLEMI|(MUSTERI|ISYERI)NUSHASI)?\b|(TIPI|TURU?)IADE|GIDERPUSULASI\b|SATISIPTAL|ISLEM(IADE|IPTAL)EDILMIS/;

/** An `İADE` with a sum beside it, above a total that is not negative, only takes one item back. */
function isRefund(entries: Entry[]): boolean {
  const isNegative = entries.some((entry) => isTotal(entry) && entry.figures.at(-1)?.negative);
  const headings =
    entries.some(isTotal) && !isNegative ? entries.filter(({ figures }) => figures.length === 0) : entries;
  return REFUND.test(lettersOfAll(headings));
}

type Particulars = Pick<Reading, 'kind' | 'documentType' | 'documentNumber' | 'sellerTaxId' | 'ettn' | 'payment'>;

export function findParticulars(looks: Transcript[], entries: Entry[]): Particulars {
  const rows = [...new Set(looks.flat())];
  const letters = lettersOfAll(entries);
  const documentType = isBareCardSlip(entries) ? 'none' : documentTypeOf(letters);
  return {
    kind: isRefund(entries) ? 'refund' : 'purchase',
    documentType,
    documentNumber: numberIn(
      rows.map(({ text }) => text.replace(/\b[\dO]{3,}\b/g, withDigitsMended)).join('\n'),
      documentType,
    ),
    sellerTaxId: looks.map(taxIdIn).find(Boolean) ?? null,
    ettn: ettnIn(rows),
    payment: paymentOf(entries, letters),
  };
}
