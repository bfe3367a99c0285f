import { CellDump, TEMPLATE_LIMITS, TemplateRefusal } from '@set-defteri/domain/templates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dumpWorkbook } from '.';
import { drawForm } from '../../../test/forms/draw-form';
import { edited } from '../../../test/forms/fill';

const SHEET = 'xl/worksheets/sheet1.xml';
const { file } = drawForm('|*Masraf Formu|<\nH|Tarih|Tutar\n1|2026-05-14|1250.5~m\n||=SUM({B})');

const compoundFile = (stream) =>
  Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(504),
    Buffer.from(`Root Entry ${stream}`, 'utf16le'),
    Buffer.alloc(512),
  ]);

function refusalOf(bytes) {
  try {
    dumpWorkbook(bytes);
    return null;
  } catch (error) {
    return error.code;
  }
}

test('a dump has what a grid needs to draw the sheet', () => {
  const [sheet] = CellDump.parse(dumpWorkbook(file)).sheets;
  expect(sheet).toMatchObject({ rowCount: 4, widths: [13, 13], merges: [{ top: 1, left: 1, bottom: 1, right: 2 }] });
  expect(sheet.cells.map(({ text }) => text)).toEqual(['Masraf Formu', 'Tarih', 'Tutar', '14.05.2026', '1.250,50', '']);
  expect(sheet.cells[0].bold).toBe(true);
  expect(sheet.cells.at(-1)).toMatchObject({
    formula: 'SUM(B3:B3)',
    reads: [{ top: 3, left: 2, bottom: 3, right: 2 }],
  });
});

test.each([
  ['template_old_format', () => compoundFile('Workbook')],
  ['template_password_protected', () => compoundFile('EncryptedPackage')],
  ['template_old_format', () => Buffer.concat([Buffer.alloc(1), compoundFile('Workbook')]).subarray(1)],
  ['template_has_macros', () => edited(file, { 'xl/vbaProject.bin': 'code' })],
  [
    'template_has_macros',
    () =>
      edited(file, {
        '[Content_Types].xml': (xml) =>
          xml.replace(/openxmlformats[\w.-]+sheet.main/, 'ms-excel.sheet.macroEnabled.main'),
      }),
  ],
  ['template_not_xlsx', () => Buffer.from('Tarih;Tutar\n')],
  ['template_not_xlsx', () => Buffer.alloc(0)],
  ['template_not_xlsx', () => edited(file, { 'xl/workbook.xml': '<document/>' })],
  ['template_damaged', () => file.subarray(0, file.length / 2)],
  ['template_damaged', () => edited(file, { [SHEET]: (xml) => xml.slice(0, -200) })],
  ['template_damaged', () => edited(file, { [SHEET]: (xml) => xml.replace('A1:B1', '?') })],
  ['template_too_large', () => Buffer.concat([file], TEMPLATE_LIMITS.bytes + 1)],
  [
    'template_unpacks_too_large',
    () => edited(file, { 'xl/media/logo.bmp': Buffer.alloc(TEMPLATE_LIMITS.unpackedBytes) }),
  ],
])('a file is refused with %s', (code, make) => {
  expect(refusalOf(make())).toBe(code);
});

test('a changed byte gives a refusal or the same dump, never other contents', () => {
  const whole = dumpWorkbook(file);
  fc.assert(
    fc.property(fc.nat(file.length - 1), fc.integer({ min: 1, max: 255 }), (place, bits) => {
      const damaged = Buffer.from(file);
      damaged[place] ^= bits;
      if (refusalOf(damaged) === null) expect(dumpWorkbook(damaged)).toEqual(whole);
      else expect(TemplateRefusal.options).toContain(refusalOf(damaged));
    }),
    { seed: 5, numRuns: 300 },
  );
});
