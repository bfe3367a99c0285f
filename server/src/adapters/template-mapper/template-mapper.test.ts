import { describe, expect, onTestFinished, test } from 'vitest';
import { mapTemplate } from '.';
import { asDrawn, FORMS } from '../../../test/forms/collection';
import { drawForm } from '../../../test/forms/draw-form';
import { dumpWorkbook } from '../../core/workbook';
import { createMapperPool } from './mapper-pool';

const mappingOf = (drawing) => mapTemplate(dumpWorkbook(drawForm(drawing).file));

describe('maps with no correction', () => {
  test.each(FORMS)('$name', ({ file, right }) => {
    expect(asDrawn(mapTemplate(dumpWorkbook(file)))).toEqual(right);
  });
});

test('what only the layout suggests is marked unsure', () => {
  const { columns } = mappingOf(`
    H|Ne vakit|Firma|Açıklama|Hepsi
    5|~d|||~m
    B||||=SUM({D})
  `);
  expect(columns).toMatchObject({
    A: { field: 'date', unsure: true },
    B: { field: 'merchant', unsure: false },
    D: { field: 'amount', unsure: true },
  });
});

test('the total under a thousand blank rows is found', () => {
  const mapping = mappingOf('H|Tarih|Firma|Tutar\n1000|~d||~m\nB|Toplam||=SUM({C})');
  expect(mapping).toMatchObject({ startRow: 2, lastRow: 1001, cells: { C1002: { field: 'total' } } });
});

test.each([2, 11, 100])('VAT that is added to the net is an amount, with the lines starting on row %i', (row) => {
  const { columns } = mappingOf(`${'|\n'.repeat(row - 2)}H|Tarih|Matrah|KDV|Toplam\n3|~d|~m|~m|=B{r}+C{r}`);
  expect(columns.C.field).toBe('vatAmount');
});

test('an unknown job title is only a guess at the member, and yields to a plain label', () => {
  const table = 'H|Date|Shop|Amount\n3|~d||~m';
  expect(mappingOf(`|Runner|_\n${table}`).cells).toEqual({ B1: { field: 'member', unsure: true } });
  expect(mappingOf(`|Runner|_\n|Name|_\n${table}`).cells).toEqual({ B2: { field: 'member', unsure: false } });
});

test('a form has the language of its titles', () => {
  expect(mappingOf('H|#|Tarih|Firma|Net|KDV %|Tutar\n1|').language).toBe('tr');
  expect(mappingOf('H|No|Date|Vendor|Amount (TL)|Notes\n1|').language).toBe('en');
});

test('a child process maps a form as this one does', async () => {
  const pool = createMapperPool();
  onTestFinished(() => pool.close());
  const dump = dumpWorkbook(FORMS[0].file);
  expect(await pool.run(dump)).toEqual(mapTemplate(dump));
});
