import { lira } from '@set-defteri/domain/money';
import { describe, expect, test } from 'vitest';
import { drawForm } from '../../../../test/forms/draw-form';
import { booksWith, edited, reportOf } from '../../../../test/forms/fill';
import { FURNISHED_FORM } from '../../../../test/forms/furnished-form';
import { all, readXlsx } from '../../../../test/forms/read-xlsx';
import { repairReasons } from '../../../../test/forms/repair-reasons';

const hundreds = (count) => booksWith(Array.from({ length: count }, () => ({ amount: lira(100), merchant: 'Satıcı' })));
const filled = (drawing, count) => readXlsx(reportOf(hundreds(count), drawForm(drawing).file)).sheet();

test('forty lines of 100 on five blank rows come to 4.000, and the signatures move down', () => {
  const sheet = filled('H|Tarih|Firma|Tutar\n5|\nB|Toplam|<|=SUM({C})\n|\n|Teslim Eden|<|Teslim Alan', 40);
  expect(sheet.cell('C42')).toMatchObject({ formula: 'SUM(C2:C41)', value: 4000 });
  expect(sheet.row(44)).toEqual(['Teslim Eden', 'Teslim Alan']);
  expect(sheet.attributes('mergeCell', 'ref')).toEqual(['A42:B42', 'A44:B44']);
});

test.each([
  ['one row', 1, 'SUM(C2:C2)', 'SUM(C2:C11)'],
  ['each row in turn', 3, 'C2+C3+C4', 'C2+C3+SUM(C4:C11)'],
  ['too few rows, by a slip', 5, 'SUM(C2:C4)', 'SUM(C2:C11)'],
  ['two halves', 4, 'SUM(C2:C3)+SUM(C4:C5)', 'SUM(C2:C3)+SUM(C4:C11)'],
  ['fixed rows from the header', 3, 'SUM($C$1:$C$4)', 'SUM($C$1:$C$11)'],
])('a total of %s takes in every line', (_, rows, formula, grown) => {
  const sheet = filled(`H|Tarih|Firma|Tutar\n${rows}|\nB|Toplam||=${formula}`, 10);
  expect(sheet.cell('C12')).toMatchObject({ formula: grown, value: 1000 });
});

test('a running balance runs through the added rows, and the closing balance follows it', () => {
  const sheet = filled(
    `|Kasa|5000
     H|Tarih|Firma|Tutar|Bakiye|Kümülatif
     1||||=B1-C3|=SUM(C3:C{r})/B1
     2||||=D{r-1}-C{r}|=SUM(C3:C{r})/B1
     |Kalan|||=D{r-1}`,
    10,
  );
  expect(sheet.cell('D12')).toMatchObject({ formula: 'D11-C12', value: 4000 });
  expect(sheet.cell('E12')).toMatchObject({ formula: 'SUM(C$3:C12)/B$1', value: 0.2 });
  expect(sheet.cell('D13')).toMatchObject({ formula: 'D12', value: 4000 });
});

test('added rows have the merges of a line, and a last row that is drawn differently stays last', () => {
  const sheet = filled('H|Tarih|Firma|<|Tutar\n3|||<\n1||*|<\nB|Toplam|||=SUM({D})', 6);
  const [plain, last] = [sheet.cell('B2').style, sheet.cell('B7').style];
  expect(['B3', 'B4', 'B5', 'B6'].map((address) => sheet.cell(address).style)).toEqual([plain, plain, plain, plain]);
  expect(last).not.toBe(plain);
  expect(sheet.attributes('mergeCell', 'ref')).toEqual([1, 2, 3, 4, 5, 6, 7].map((row) => `B${row}:C${row}`));
});

test('what stands beside the table is neither cleared nor copied', () => {
  const sheet = filled('H|Tarih|Firma|Tutar\n1||||.|. Nakit\n1||||.|. Kart\nB|Toplam||=SUM({C})', 4);
  expect(['E2', 'E3', 'E4', 'E5'].map(sheet.value)).toEqual(['Nakit', 'Kart', null, null]);
});

test('a sheet whose elements have a prefix and whose rows have no numbers is filled like any other', () => {
  const { file } = drawForm('H|Tarih|Firma|Tutar\n2|\nB|Toplam||=SUM({C})');
  const prefixed = edited(file, {
    'xl/worksheets/sheet1.xml': (xml) =>
      xml
        .replace(/<(\/?)(?=\w)/g, '<$1x:')
        .replace('xmlns=', 'xmlns:x=')
        .replace(/ r="\w+"/g, ''),
  });
  const [odd, plain] = [prefixed, file].map((form) => readXlsx(reportOf(hundreds(4), form)).sheet().cells);
  expect(odd).toEqual(plain);
});

describe('ten lines on a furnished form of three rows', () => {
  const book = readXlsx(reportOf(hundreds(10), FURNISHED_FORM));
  const sheet = book.sheet();
  const texts = (path, name) => all(book.xml(path), name).map((element) => element.textContent);

  test('leave Excel nothing to repair', () => {
    expect(repairReasons(book)).toEqual([]);
    expect(book.parts.has('xl/calcChain.xml')).toBe(false);
  });

  test('carry shared formulas and those of the table down', () => {
    expect(sheet.cell('E12')).toMatchObject({ formula: 'C12-D12', value: 83.33 });
    expect(sheet.cell('F12')).toMatchObject({ formula: 'IFERROR(Gider[[#This Row],[Tutar]]/$C$13,0)', value: 0.1 });
    expect(book.xml('xl/tables/table1.xml').getAttribute('ref')).toBe('A2:F13');
  });

  test('reach other sheets, names and the chart', () => {
    expect(sheet.value('C14')).toBe(1000);
    expect(book.sheet('İcmal').row(1)).toEqual([1000, 1000]);
    expect(texts('xl/charts/chart1.xml', 'f')).toEqual(["'Masraf Formu'!$C$3:$C$12"]);
    expect(texts('xl/charts/chart1.xml', 'v')).toEqual(Array(10).fill('100'));
  });

  test('stretch validations and conditional formats, and move drawings and notes', () => {
    expect(sheet.attributes('dataValidation', 'sqref')).toEqual(['A3:A12 A14']);
    expect(sheet.attributes('conditionalFormatting', 'sqref')).toEqual(['C3:C12']);
    expect(texts('xl/worksheets/sheet1.xml', 'formula')).toEqual(['C3>$C$13/2']);
    expect(texts('xl/drawings/drawing1.xml', 'row')).toEqual(['15', '25']);
    expect(book.text('xl/comments1.xml')).toContain('ref="A14"');
    expect(book.text('xl/drawings/notes.vml')).toContain('1, 15, 12, 2, 3, 15, 16, 4</x:Anchor><x:Row>13<');
  });

  test('print over as many pages as they need, each with the header', () => {
    expect(sheet.attributes('pageSetup', 'fitToHeight')).toEqual(['0']);
    expect(sheet.attributes('brk', 'id')).toEqual(['14']);
    expect(texts('xl/workbook.xml', 'definedName').map((name) => name.split('!')[1])).toEqual([
      '$A$1:$F$27',
      '$C$13',
      '$2:$2',
    ]);
  });

  test('leave a sheet that they do not touch byte for byte', () => {
    const path = 'xl/worksheets/sheet3.xml';
    const form = edited(FURNISHED_FORM, { [path]: (xml) => xml.replace('</f>', '</f> <v>2</v>') });
    expect(readXlsx(reportOf(hundreds(10), form)).text(path)).toBe(readXlsx(form).text(path));
  });
});
