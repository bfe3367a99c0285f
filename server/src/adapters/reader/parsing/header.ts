import { CHAINS } from '../words/chains';
import { LEGAL_WORDS, SECTORS, TRADES } from '../words/trades';
import { datesIn } from './dates';
import { figuresIn } from './figures';
import { anyOf } from './keywords';
import { BUYER } from './particulars';
import { lettersOf, plain, rowOf, type Cell, type Transcript } from './transcript';

export const ADDRESS_WORD =
  /(?<![A-Z])(MAH?|MH|MAHALLESI|CAD|CD|CADDE|SOK(?! ?MARKET)|SK|SOKAK|SOKAGI|BULV?|BLV|BULVARI|MEVKII?|YOLU|APT)(?![A-Z])|MAH[.,]|MH[.,]|CADDESI|CAD[.,]|CD[.,]/;
const CONTACT =
  /(?<![A-Z])(N[O0] ?[:.]? ?\d{1,3}(?!\d)|TEL(?![A-Z])|V[. ]{0,2}D(?![A-Z])|VKN|VERGI ?(DAI|NO))|\/ ?(ISTANBUL|ANKARA|IZMIR)/;

export const isAddress = (text: string): boolean =>
  ADDRESS_WORD.test(text) || (CONTACT.test(text) && !/(FIS|Z|EKU) ?N[O0]/.test(text));

/** Greetings, titles, branch codes and the like, which share the top of a document with the name. */
const NOT_A_NAME = new RegExp(
  [
    'TESEK|EKKUR|EDERIZ|HOSGELD|BEKLERIZ|IYIGUNLER|AFIYETOLS|YOLCULUKLAR|THANKYOU|WELCOME',
    '^.?ARSIV|^.?FATURA|BILGIFISI|^(SATIS|IADE|ADISYON|MAKBUZ|INVOICE|RECEIPT)(FISI)?$|NUSHA|MALIDEGER|GELIRIDARESI|BASKANLIGI$|^SAYFA',
    '^MAD[IL]|KODU|^WWW|^HTTP|COMTR$|^EPOSTA|^WEB|MERSIS|SICIL|^TARIH$|^SAAT$|^FISNO|^ETTN|^SENARYO|^OZELLESTIRME|^ISYERINO|^TERMINAL|^.?ZNO|^EKUNO',
  ].join('|'),
);
/** A card slip may open with the bank's name. */
const BANK =
  /BANKAS[IL]|BANK$|^GARANTI(BBVA)?$|^YAPI(VE)?KREDI|^(QNB|TEB|ING|WORLD|BONUS|AXESS|MAXIMUM|PARAF|VISA)$|KUVEYTTURK|KATILIM$/;

export const TRADE_WORD = anyOf([CHAINS, TRADES, SECTORS].flatMap((words) => Object.values(words).flat()));
const LEGAL_WORD = new RegExp(`${anyOf(LEGAL_WORDS).source}|(?<![A-Z])A[. ]+S(?![A-Z])|LTD`);

const namesBusiness = ({ text }: Cell) => TRADE_WORD.test(plain(text)) || LEGAL_WORD.test(plain(text));
const meanOdds = ({ odds }: Cell) => odds.reduce((sum, each) => sum + each, 0) / odds.length;

function couldBeName(cell: Cell): boolean {
  const [text, letters] = [plain(cell.text), lettersOf(cell.text)];
  if (NOT_A_NAME.test(letters) || BANK.test(letters) || /\d{6}/.test(text) || datesIn(rowOf([cell])).length > 0)
    return false;
  return (
    namesBusiness(cell) ||
    (letters.length >= 3 && letters.length > text.replace(/\D/g, '').length && meanOdds(cell) > 0.7)
  );
}

const overlap = ({ place: a }: Cell, { place: b }: Cell) => Math.min(a.right, b.right) > Math.max(a.left, b.left);

/** Where the header ends: at the buyer's block, or at the first sum of money. */
function topOf(transcript: Transcript): Cell[] {
  const end = transcript.findIndex(
    (row, index) => BUYER.test(lettersOf(row.text)) || (index > 1 && figuresIn(row).some(({ mark }) => mark)),
  );
  return transcript.slice(0, end < 0 ? undefined : end).flatMap(({ cells }) => cells);
}

/** How far apart two lines of one block may be, in line heights. */
const BLOCK_GAP = 1.9;

/** The lines that name the seller: the block that stands on top of the address. */
export function nameBlockOf(transcript: Transcript): Cell[] {
  const cells = topOf(transcript);
  const endsBlock = (cell: Cell, index: number) =>
    (isAddress(plain(cell.text)) || /\d{10}/.test(cell.text) || datesIn(rowOf([cell])).length > 0) &&
    cells
      .slice(0, index)
      .some((above) => couldBeName(above) && (namesBusiness(above) || !isAddress(plain(above.text))));
  const end = cells.findIndex(endsBlock);
  const below = end < 0 ? cells : cells.slice(end, end + 3);
  const names = cells
    .slice(0, end < 0 ? 4 : end)
    .filter((cell) => couldBeName(cell) && below.some((other) => overlap(cell, other)));

  // Above a gap lie logos, adverts and whatever else was on the table.
  const start = names.findLastIndex((cell, index) => {
    const above = names[index - 1];
    if (!above) return true;
    const gap = (2 * (cell.place.level - above.place.level)) / (cell.place.height + above.place.height);
    return gap > BLOCK_GAP && (names.slice(index).some(namesBusiness) || !namesBusiness(above));
  });
  return names.slice(Math.max(0, start));
}

/** The one or two lines of the block that a person would call the shop by. */
export function nameLinesOf(block: Cell[]): Cell[] {
  const firstBusiness = block.findIndex(namesBusiness);
  const [first, second] = block.slice(Math.max(0, firstBusiness - 1));
  if (!first || !second) return first ? [first] : [];
  const isWhole = namesBusiness(first) && /\w\W+\w/.test(plain(first.text));
  return isWhole ? [first] : [first, second];
}
