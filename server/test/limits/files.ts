// Sound files of an exact size, made from our own samples.
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { FIVE_LINE_FORM } from '../reporting';

const MEAL = readFileSync(new URL('../../../samples/receipts/meal.jpg', import.meta.url));
const HEIGHT = 8000;

export const photoOfBytes = (bytes) => Buffer.concat([MEAL], bytes);

export const photoOfPixels = (format) => (pixels) =>
  sharp(MEAL)
    .resize(Math.ceil(pixels / HEIGHT), HEIGHT, { fit: 'contain', kernel: 'nearest' })
    .toFormat(format)
    .toBuffer();

export function pdfOfPages(pages) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let page = 0; page < pages; page++) pdf.addPage().image(MEAL, 0, 0, { fit: [612, 792] });
  pdf.end();
  return buffer(pdf);
}

const PARTS = unzipSync(FIVE_LINE_FORM);
const SHEET = 'xl/worksheets/sheet1.xml';

const formWith = (parts) => Buffer.from(zipSync({ ...PARTS, ...parts }, { level: 1 }));
const textOf = (path) => Buffer.from(PARTS[path]).toString();
const withInserted = (path, before, xml) =>
  formWith({ [path]: Buffer.from(textOf(path).replace(before, xml + before)) });

export function formOfBytes(bytes) {
  const withLogo = (length) => formWith({ 'xl/media/logo.png': [randomBytes(length), { level: 0 }] });
  return withLogo(bytes - withLogo(0).length);
}

const NOTES = `<row>${`<c t="inlineStr"><is><t>${'Dekor boyasi '.repeat(5)}</t></is></c>`.repeat(10)}</row>`;

export function formOfText(unpackedBytes) {
  const room = Object.values(PARTS).reduce((left, part) => left - part.length, unpackedBytes);
  return withInserted(SHEET, '</sheetData>', NOTES.repeat(room / NOTES.length).padEnd(room));
}

const STYLE_OF_FIVE_NODES = '<dxf><font><b/><color rgb="FF9C0006"/></font></dxf>';

/** A workbook that has been copied from for years gathers styles in this way. The form's own nodes come on top. */
export const formOfStyles = (nodes) =>
  withInserted('xl/styles.xml', '</styleSheet>', `<dxfs>${STYLE_OF_FIVE_NODES.repeat(nodes / 5)}</dxfs>`);

/** Each row counts as a cell too. */
export function formOfCells(cells) {
  const added = cells - textOf(SHEET).match(/<(c|row) /g).length;
  const rowOf = (count) => (count > 0 ? `<row>${'<c><v>1</v></c>'.repeat(count - 1)}</row>` : '');
  return withInserted(SHEET, '</sheetData>', rowOf(20).repeat(added / 20) + rowOf(added % 20));
}
