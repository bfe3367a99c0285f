import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatMoney, subtract, toDecimal, type Currency, type Kurus } from '@set-defteri/domain/money';
import { vatWithin } from '@set-defteri/domain/tax';
import PDFDocument from 'pdfkit';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { fontFile } from './lettering';
import { dayFirst, fictitiousTaxId, particularsOf, type Sale } from './sale';

export type InvoicedSale = Sale & { buyer?: string; currency?: Currency; ettn?: string; qr?: boolean };

const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

function invoiceOf(sale: InvoicedSale) {
  const particulars = particularsOf(sale);
  const hash = createHash('md5').update(particulars.seed).digest('hex');
  return {
    ...particulars,
    number: sale.number ?? `EAR${sale.date.slice(0, 4)}${particulars.number.padStart(9, '0')}`,
    ettn: sale.ettn ?? hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    buyer: sale.buyer ?? 'Lodos Film Yapım A.Ş.',
    currency: sale.currency ?? 'TRY',
    type: sale.kind === 'refund' ? 'IADE' : 'SATIS',
    net: subtract(particulars.amount, particulars.vat),
  };
}
type Invoice = ReturnType<typeof invoiceOf>;

async function qrCode(invoice: Invoice): Promise<ArrayBuffer> {
  const byRate = invoice.vatLines.flatMap(({ rate, amount, vat }) => [
    [`kdvmatrah(${rate})`, toDecimal(subtract(amount, vat))],
    [`hesaplanankdv(${rate})`, toDecimal(vat)],
  ]);
  const { image, error } = await writeBarcode(
    JSON.stringify({
      vkntckn: invoice.taxId,
      avkntckn: fictitiousTaxId(invoice.buyer),
      senaryo: 'EARSIVFATURA',
      tip: invoice.type,
      tarih: invoice.date,
      no: invoice.number,
      ettn: invoice.ettn,
      parabirimi: invoice.currency,
      malhizmettoplam: toDecimal(invoice.net),
      ...Object.fromEntries(byRate),
      vergidahil: toDecimal(invoice.amount),
      odenecek: toDecimal(invoice.amount),
    }),
    { format: 'QRCode', scale: 8 },
  );
  if (!image) throw new Error(error);
  return image.arrayBuffer();
}

function drawParties(pdf: PDFKit.PDFDocument, invoice: Invoice) {
  pdf.font('bold').text(invoice.legalName ?? invoice.merchant, 40, 48, { width: 215 });
  pdf.font('regular').text(`${invoice.street}\n${invoice.district} / İSTANBUL\nTel: ${invoice.phone}`);
  pdf.text(`Vergi Dairesi: ${invoice.district}\nVKN: ${invoice.taxId}`);
  pdf.font('bold').text('SAYIN', 40, 180);
  pdf.font('regular').text(`${invoice.buyer}\nTomtom Mah. Yeni Çarşı Cad. No:8\nBeyoğlu / İstanbul`);
  pdf.text(`Vergi Dairesi: Beyoğlu\nVKN: ${fictitiousTaxId(invoice.buyer)}`);
  pdf.text(`ETTN: ${invoice.ettn}`, 40, 290);
}

function drawTables(pdf: PDFKit.PDFDocument, invoice: Invoice) {
  const money = (amount: Kurus) => `${formatMoney(amount, 'tr')} ${invoice.currency.replace('TRY', 'TL')}`;
  const table = (x: number, y: number, columnStyles: number[], data: string[][]) =>
    pdf.table({ position: { x, y }, columnStyles, data, defaultStyle: { border: 0.5, padding: 4 } });

  const heading = [
    ['Senaryo:', 'EARSIVFATURA'],
    ['Fatura Tipi:', invoice.type],
    ['Fatura No:', invoice.number],
    ['Fatura Tarihi:', dayFirst(invoice.date, '-')],
  ];
  const items = invoice.items.map(({ name, amount, vatRate }) => {
    const vat = vatWithin(amount, vatRate);
    return [name, `%${vatRate},00`, money(vat), money(subtract(amount, vat))];
  });
  const totals = [
    ['Mal Hizmet Toplam Tutarı', money(invoice.net)],
    ...invoice.vatLines.map(({ rate, vat }) => [`Hesaplanan KDV(%${rate})`, money(vat)]),
    ['Vergiler Dahil Toplam Tutar', money(invoice.amount)],
    ['Ödenecek Tutar', money(invoice.amount)],
  ];
  table(365, 180, [80, 110], heading);
  table(40, 315, [245, 70, 90, 110], [['Mal Hizmet', 'KDV Oranı', 'KDV Tutarı', 'Mal Hizmet Tutarı'], ...items]);
  table(295, pdf.y + 16, [150, 110], totals);
}

/** An A4 e-Arşiv invoice as a PDF, laid out as the tax office's own template is. */
export async function drawInvoice(sale: InvoicedSale): Promise<Buffer> {
  const invoice = invoiceOf(sale);
  const pdf = new PDFDocument({ size: 'A4', margin: 40, info: { CreationDate: new Date(sale.date) } });
  pdf.registerFont('regular', fontFile('DejaVuSans')).registerFont('bold', fontFile('DejaVuSans-Bold'));
  pdf.fontSize(9);
  drawParties(pdf, invoice);
  drawTables(pdf, invoice);
  pdf.font('bold').fontSize(12).text('e-Arşiv Fatura', 275, 90);
  if (sale.qr ?? true) pdf.image(await qrCode(invoice), 430, 40, { width: 125 });
  pdf.end();
  return buffer(pdf);
}
