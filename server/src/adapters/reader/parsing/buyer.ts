import { lettersOf, rowOf, type Cell, type Transcript } from './transcript';

const HEADING = /^SAYIN|^ALICI|^..?STER.?(VKN|TCKN|ADI|UNVAN|BILGI|VD|ISIM)/;
/** A name, an address, ways to reach them and a tax office. */
const MOST_LINES = 12;

export const TAX_ID = /(?<!\d)\d{10,11}(?!\d)/;

export const addressesBuyer = ({ text }: Cell): boolean => HEADING.test(lettersOf(text));

/**
 * An invoice names the buyer just as it does the seller, above, below or beside them. This leaves out the buyer's
 * block, which runs down from its heading to its tax id.
 */
export function withoutBuyer(transcript: Transcript): Transcript {
  const start = transcript.findIndex(({ cells }) => cells.some(addressesBuyer));
  const heading = transcript[start]?.cells.find(addressesBuyer)?.place;
  if (!heading) return transcript;

  const block = new Set<Cell>();
  for (const { cells } of transcript.slice(start)) {
    const own = cells.filter(({ place }) => place.right > heading.left && place.left < heading.right);
    const values = cells.filter(({ text }, at) => lettersOf(text) === '' && own.some((cell) => cell === cells[at - 1]));
    for (const cell of [...own, ...values]) block.add(cell);
    if (block.size >= MOST_LINES || [...own, ...values].some(({ text }) => TAX_ID.test(text))) break;
  }
  return transcript.map((row) => rowOf(row.cells.filter((cell) => !block.has(cell))));
}
