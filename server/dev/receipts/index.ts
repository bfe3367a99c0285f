import { photograph } from './photograph';
import { particularsOf, type Sale } from './sale';
import { tillRoll } from './till-roll';

export { drawInvoice } from './invoice';
export { fictitiousTaxId, particularsOf, type Sale } from './sale';

/** A JPEG that looks like a photo of the sale's till receipt. The same sale always gives the same picture. */
export function drawReceipt(sale: Sale): Promise<Buffer> {
  const particulars = particularsOf(sale);
  return photograph(tillRoll(particulars), particulars.seed);
}
