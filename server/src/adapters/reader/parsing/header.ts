import { CHAINS } from '../words/chains';
import { LEGAL_WORDS, SECTORS, TRADES } from '../words/trades';
import { withoutBackground } from './background';
import { addressesBuyer, TAX_ID, withoutBuyer } from './buyer';
import { datesIn } from './dates';
import { figuresIn } from './figures';
import { joined, lettersOf, plain, rowOf, type Cell, type Row, type Transcript } from './transcript';
import { anyOf, GENERIC_TERMS, isAmong, keyOf } from './vocabulary';

export const ADDRESS_WORD =
  /(?<![A-Z])(MAH?|MH|MAHALLESI|CAD|CD|CADDE|SOK(?! ?MARKET)|SK|SOKAK|SOKAGI|BUL[VY]?|BLV|BULVARI|MEVKII?|YOLU|APT|BLOK|OSB|ISHANI)(?![A-Z])|MAH[.,]|MH[.,]|CADDESI|CAD[.,]|CD[.,]|KARAYOLU|ASFALTI|\d\. ?KM/;
const CONTACT =
  /(?<![A-Z])(N[O0] ?[:.]? ?\d{1,3}(?!\d)|TEL(?![A-Z])|V[. ]{0,2}D(?![A-Z])|VKN|VERGI ?(DAI|NO))|\/ ?(IST\b|ISTANBUL|ANKARA|IZMIR)/;

export const isAddress = (text: string): boolean =>
  ADDRESS_WORD.test(text) || (CONTACT.test(text) && !/(FIS|Z|EKU) ?N[O0]/.test(text));

/** Greetings, titles and the like, which share the top of a document with the name. */
const NOT_A_NAME = new RegExp(
  [
    'TESEK+UR|EKKUR(?![UY])|EDERIZ|HOSGELD|BEKLERIZ|IYIGUNLER|AFIYETOLS|YOLCULUKLAR|THANKYOU|WELCOME',
    'ARS.VFAT|^E?ARSIV|^.?FATURA|FATURA$|BILGIFISI|^(SATIS|IADE|ADISYON|MAKBUZ|INVOICE|RECEIPT)(FISI)?$',
    '(PARK|HIZMET|GECIS|SIPARIS|HESAP)FISI$|MAKBUZU$|OZETI$|DETAYI$|^(E|YOLCU.*)BILETI?$|NUSHA(SI|$)|MALIDEGER|GELIRIDARESI|^BASKANLIGI$|^SAYFA(NO)?$',
    '^WWW|^HTTP|COMTR$|^EPOSTA|^WEB(SIT|$)|MERSIS|SICIL(?!IK)|^TARIH$|^SAAT$|LTE$|PDF$|^FISNO|^ETTN|^SENARYO|^OZELLESTIRME|^ISYERINO|^TERMINAL(NO|ID|$)|^.?ZNO$|EKUNO',
    'KDV|TUTAR|TOPLAM|BIRIMFIYAT|VERGILER|^PLAKA|^(GIRIS|CIKIS|MASA|GARSON|KASIYER|YOLCU|NEREDEN|NEREYE)$',
  ].join('|'),
);
/** Such a line may name the branch after its street. */
const BRANCH_CODE = /^MAGAZAADI|KODU$|(M|MAGAZA|SUBE|BAYI|ISTASYON)KODU/;
/** A card slip may open with the bank's name. */
const BANK =
  /BANKAS[IL].{0,4}$|BANK$|^GARANTI(BBVA)?$|^YAPI(VE)?KREDI|^(QNB|TEB|ING|WORLD|BONUS|AXESS|MAXIMUM|PARAF|VISA|PLUXEE|SODEXO|MULTINET|EDENRED|SETCARD|ODEAL|PARAM|IYZICO)$|KUVEYTTURK|KATILIM$/;

const SLOGAN = /\.\.\.|!| [a-z]{4}/;

const CHAIN = anyOf(Object.values(CHAINS).flat());
const TRADE_WORD = anyOf([CHAINS, TRADES, SECTORS].flatMap((words) => Object.values(words).flat()));
const LEGAL_WORD = anyOf([...LEGAL_WORDS, 'a.ş', 'tic.ltd.şti']);

/** Streets are named after trades too, as in SANAYİ CAD. */
const STREET = new RegExp(`[A-Z]+[ .]*(?:${ADDRESS_WORD.source}).*`);

function namesBusiness({ text }: Cell): boolean {
  const name = plain(text).replace(STREET, '');
  return TRADE_WORD.test(name) || LEGAL_WORD.test(name);
}

const hasDate = (cell: Cell) => datesIn(rowOf([cell])).length > 0;
const meanOdds = ({ odds }: Cell) => odds.reduce((sum, each) => sum + each, 0) / odds.length;

function couldBeName(cell: Cell): boolean {
  const [text, letters] = [plain(cell.text), lettersOf(cell.text)];
  if (NOT_A_NAME.test(letters) || BANK.test(letters) || /\d{6}/.test(text) || hasDate(cell)) return false;
  const digits = text.replace(/\D/g, '').length;
  return namesBusiness(cell) || (letters.length >= 3 && digits < Math.min(7, letters.length) && meanOdds(cell) > 0.7);
}

const overlap = ({ place: a }: Cell, { place: b }: Cell) => Math.min(a.right, b.right) > Math.max(a.left, b.left);

/** Cells that stand close together in a row, and so are one line of text. */
export interface Line extends Cell {
  cells: Cell[];
}

function linesOf({ cells }: Row): Line[] {
  const groups: [Cell, ...Cell[]][] = [];
  for (const cell of cells) {
    const last = groups.at(-1)?.at(-1)?.place;
    const isNext =
      last &&
      cell.place.left - last.right < 1.5 * last.height &&
      Math.abs(Math.log(cell.place.height / last.height)) < 0.45;
    if (isNext) groups.at(-1)?.push(cell);
    else groups.push([cell]);
  }
  return groups.map((group) => ({
    ...joined(group, ' '),
    cells: group,
    place: { ...group[0].place, right: Math.max(...group.map(({ place }) => place.right)) },
  }));
}

/** The header ends at the first sum of money. */
function headerOf(transcript: Transcript): Line[] {
  const address = transcript.findIndex(({ text }) => isAddress(text));
  const end = transcript.findIndex(
    (row, index) => index > Math.max(1, address) && figuresIn(row).some(({ mark }) => mark),
  );
  return transcript
    .slice(0, end < 0 ? undefined : end)
    .flatMap(linesOf)
    .filter(({ text }) => !BRANCH_CODE.test(lettersOf(text)));
}

/** In the lines' own heights. */
const gapBetween = ({ place: above }: Cell, { place: below }: Cell) =>
  (2 * (below.level - above.level)) / (above.height + below.height);

const isLegible = (line: Line) => lettersOf(line.text).length > (meanOdds(line) > 0.9 ? 4 : 9);

function blockAboveAddress(lines: Line[]): Line[] {
  // Bare words at the very top are a name even if they sound like a street, as İPEK YOLU does.
  const isTitle = (line: Line) => line === lines[0] && !/[\d.]|MAH/.test(plain(line.text));
  const isName = (line: Line) =>
    couldBeName(line) && (namesBusiness(line) || isTitle(line) || !isAddress(plain(line.text)));
  const street = lines.findIndex(
    (line) => (ADDRESS_WORD.test(plain(line.text)) || TAX_ID.test(line.text)) && !namesBusiness(line),
  );
  const legible = lines.findIndex((line) => isName(line) && (namesBusiness(line) || isLegible(line)));
  const first = legible > street && lines.slice(0, Math.max(0, street)).some(isName) ? street - 1 : legible;
  const firstAfterName = (ends: (line: Line) => boolean) =>
    lines.findIndex((line, index) => index > first && ends(line));
  const address = firstAfterName(({ text }) => isAddress(plain(text)) || TAX_ID.test(text));
  const date = firstAfterName(hasDate);
  // A date above the address ends the block only if the address is far off, and so likely a footer's.
  const end = address < 0 || (date >= 0 && address > date + 7) ? date : address;
  const below =
    end < 0 || end === date ? lines : lines.slice(end, end + 3).filter((line, _, [top = line]) => overlap(line, top));
  const names = lines
    .slice(0, end < 0 ? first + 3 : end)
    .filter((line) => isName(line) && below.some((other) => overlap(line, other)));

  // Above a gap lie logos, adverts and whatever else was on the table.
  const start = names.findLastIndex((line, index) => {
    const above = names[index - 1];
    if (!above) return true;
    const isNamed = names.slice(index).some(namesBusiness);
    return gapBetween(above, line) > (isNamed || !isLegible(above) ? 1.9 : namesBusiness(above) ? 8 : 3.5);
  });
  return names.slice(Math.max(0, start));
}

/** The lines that name the seller. Below an invoice's buyer, only a business's name can be told from a heading. */
export function nameBlockOf(transcript: Transcript): Line[] {
  const block = blockAboveAddress(headerOf(withoutBuyer(withoutBackground(transcript))));
  const buyer = transcript.flatMap(({ cells }) => cells).find(addressesBuyer);
  return buyer && !block.some(namesBusiness) ? block.filter(({ place }) => place.level < buyer.place.level + 2) : block;
}

/** The one or two lines that a person would call the shop by, and another to fall back on if those are illegible. */
export function nameLinesOf(block: Line[]): { main: Line[]; spare: Line[] } {
  const business = block.findIndex(namesBusiness);
  const worthy = block.filter(
    (line, index) =>
      namesBusiness(line) ||
      (isLegible(line) && !SLOGAN.test(line.text)) ||
      ((index === business - 1 || /^[A-Z]+$/.test(line.text)) && meanOdds(line) > 0.95),
  );
  const [first, ...rest] = worthy.length > 0 ? worthy : block;
  if (!first) return { main: [], spare: [] };

  const second = [
    rest.find(({ text }) => CHAIN.test(plain(text))) ?? rest.slice(0, 2).find(namesBusiness) ?? rest[0] ?? [],
  ].flat();
  const words = first.text
    .split(/[\s.&-]+/)
    .map(keyOf)
    .filter(Boolean);
  const isWhole =
    namesBusiness(first) &&
    !words.every((key) => isAmong(GENERIC_TERMS, key)) &&
    // A brand's line alone does not say which dealer sold, and a dealer's does not say which brand.
    (CHAIN.test(plain(first.text))
      ? LEGAL_WORD.test(plain(first.text)) && !lettersOf(first.text).includes('BAYI')
      : !second.some(({ text }) => CHAIN.test(plain(text))));
  return isWhole ? { main: [first], spare: second } : { main: [first, ...second], spare: [] };
}
