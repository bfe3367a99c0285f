import { spentOn } from '@set-defteri/domain/books';
import { kurus, lira, sumOf } from '@set-defteri/domain/money';
import { vatLine } from '@set-defteri/domain/tax';
import { MAX_REPORT_LINES } from '@set-defteri/domain/templates';
import { from, production } from '@set-defteri/domain/test/production';
import { describe, expect, test } from 'vitest';
import { writeReport } from '.';
import { FORMS, totalsOn } from '../../../../test/forms/collection';
import { drawForm } from '../../../../test/forms/draw-form';
import { booksWith, edited, reportOf, TODAY, variedExpenses } from '../../../../test/forms/fill';
import { readXlsx, serialOf } from '../../../../test/forms/read-xlsx';
import { repairReasons } from '../../../../test/forms/repair-reasons';

const DAY = serialOf(TODAY);
const MIXED = { amount: lira(221), vatAmount: lira(21), vatLines: [vatLine(lira(101), 1), vatLine(lira(120), 20)] };

const bookOf = (drawing, expenses, corrections) =>
  readXlsx(reportOf(booksWith(expenses), drawForm(drawing).file, corrections));
const filled = (...order) => bookOf(...order).sheet();

describe.each([0, 3, 40])('%i lines', (count) => {
  const books = booksWith(variedExpenses(count));

  test.each(FORMS.filter(({ right }) => right))(
    'make a sound file with the right total on $name',
    ({ file, right }) => {
      const book = readXlsx(reportOf(books, file));
      expect(repairReasons(book)).toEqual([]);
      for (const total of totalsOn(book, right, count))
        expect(total).toBe(sumOf(books.expenses.values(), spentOn) / 100);
    },
  );
});

test('days and amounts are real dates and numbers, even where the form formats neither', () => {
  const book = bookOf('H|Tarih|Firma|Tutar\n1-|', [{ amount: kurus(125_050), date: '2026-05-14' }]);
  expect(book.sheet().row(2)).toEqual([serialOf('2026-05-14'), 1250.5]);
  expect(['A2', 'C2'].map(book.sheet().cell).map(book.formatOf)).toEqual([String.raw`dd\.mm\.yyyy`, '#,##0.00']);
});

test('a workbook that counts days from 1904 shows the same day', () => {
  const form = edited(drawForm('H|Tarih|Tutar\n1|').file, {
    'xl/workbook.xml': (xml) => xml.replace('<bookViews', '<workbookPr date1904="1"/><bookViews'),
  });
  expect(
    readXlsx(reportOf(booksWith([{ amount: 100 }]), form))
      .sheet()
      .value('A2'),
  ).toBe(DAY - 1462);
});

test.each(['=1+1', '@SUM(A1)', '<b>A & B</b>', '_x000D_', '0012'])('a merchant named %s stays text', (merchant) => {
  expect(filled('H|Tarih|Firma|Tutar\n1|', [{ amount: 100, merchant }]).cell('B2')).toMatchObject({
    value: merchant,
    formula: undefined,
  });
});

test('a control character cannot break the file', () => {
  const books = booksWith([{ amount: 100 }]);
  for (const expense of books.expenses.values()) expense.merchant = 'Bü\u0007fe';
  expect(
    readXlsx(reportOf(books, drawForm('H|Tarih|Firma|Tutar\n1|').file))
      .sheet()
      .value('B2'),
  ).toBe('Büfe');
});

test('a note of three lines gets a row tall enough for them', () => {
  const sheet = filled('H|Tarih|Açıklama|Tutar\n1|', [{ amount: 100, merchant: '', note: 'su\nçay\nsimit' }]);
  expect(sheet.value('B2')).toBe('su\nçay\nsimit');
  expect(Number(sheet.attributes('row', 'ht')[1])).toBeGreaterThanOrEqual(3 * 13);
});

test('sample rows are cleared, and what every blank row has stays', () => {
  const sheet = filled(
    `H|Sıra|Tarih|Firma|Plaka|Birim|Tutar
     2|{n}|2026-01-02|Örnek|34 AB 12|TL|=40+2
     2|{n}||||TL`,
    [{ amount: lira(5), merchant: 'Büfe' }],
  );
  expect([2, 3, 4].map(sheet.row)).toEqual([
    [1, DAY, 'Büfe', 'TL', 5],
    [2, 'TL'],
    [3, 'TL'],
  ]);
});

test('a form with no merchant column has the merchant in its description', () => {
  expect(filled('H|Tarih|Açıklama|Tutar\n1|', [{ amount: 100, merchant: 'Büfe', note: 'su' }]).value('B2')).toBe(
    'Büfe – su',
  );
});

test('each line goes under its category, a taxi under transport, and the rest under other', () => {
  const expenses = ['meals', 'taxi', 'costume'].map((category) => ({ amount: lira(10), category }));
  const sheet = filled('H|Tarih|Yemek|Ulaşım|Diğer|Toplam\n1|||||=SUM(B{r}:D{r})', expenses);
  expect(sheet.cells.filter(({ value }) => value === 10).map(({ address }) => address)).toEqual([
    'B2',
    'E2',
    'C3',
    'E3',
    'D4',
    'E4',
  ]);
  expect(sheet.formula('E4')).toBe('SUM(B4:D4)');
});

test('categories take the names that the form’s summary adds up by, or that its drop-down list offers', () => {
  const expenses = ['meals', 'taxi', 'costume'].map((category) => ({ amount: lira(10), category }));
  const form = '@ Form\nH|Tarih|Gider Türü|Tutar\n2|';
  const summary = ['İaşe', 'Yol', 'Muhtelif'].map((name) => `|${name}|=SUMIF(Form!B2:B3,A{r},Form!C2:C3)`).join('\n');
  expect(['B1', 'B2', 'B3'].map(bookOf(`${form}\n@ İcmal\n${summary}`, expenses).sheet('İcmal').value)).toEqual([
    10, 10, 10,
  ]);

  const list = '<dataValidation type="list" sqref="B2:B3"><formula1>"Gıda, Yol"</formula1></dataValidation>';
  const withList = edited(drawForm(form).file, {
    'xl/worksheets/sheet1.xml': (xml) => xml.replace('<printOptions', `<dataValidations>${list}</dataValidations>$&`),
  });
  expect(['B2', 'B3', 'B4'].map(readXlsx(reportOf(booksWith(expenses), withList)).sheet().value)).toEqual([
    'Gıda',
    'Yol',
    'Kostüm',
  ]);
});

test('a refund is negative, and mixed rates are named', () => {
  const sheet = filled('H|Tarih|Matrah|KDV Oranı|KDV|Toplam\n2|||~%', [{ amount: lira(120), kind: 'refund' }, MIXED]);
  expect([2, 3].map(sheet.row)).toEqual([
    [DAY, -100, 0.2, -20, -120],
    [DAY, 200, '%1 + %20', 21, 221],
  ]);
});

test('VAT that the form works out itself is made to agree with the ledger', () => {
  const sheet = filled(
    'H|Tarih|Matrah|KDV %|KDV|Toplam\n4||||=B{r}*C{r}/100|=B{r}+D{r}\nB|Toplam|||=SUM({D})|=SUM({E})',
    [{ amount: lira(120) }, { amount: 1004 }, { amount: 1011 }, MIXED],
  );
  expect(['D2', 'D3', 'D4', 'D5'].map(sheet.formula)).toEqual([
    'B2*C2/100',
    'ROUND(B3*C3/100,2)',
    'ROUND(B4*C4/100,2)+0.01',
    undefined,
  ]);
  expect(sheet.row(5)).toEqual([DAY, 200, 21, 221]);
  expect(sheet.row(6)).toEqual(['Toplam', 44.36, 361.15]);
});

test('single cells name the project, the person and the period, and hold the advance', () => {
  const { books, owner, member } = production();
  const advance = owner.gives(member, lira(5_000));
  member.spends(lira(1_000), { ...from(advance), date: '2026-05-02' });
  member.spends(lira(500), from(advance));
  const { file } = drawForm(`
    |Proje: ..........|Adı Soyadı:|Örnek Kullanıcı|Dönem:
    H|Tarih|Firma|Tutar
    1|
    ||Toplam|=SUM({C})
    ||Alınan Avans|~m
    ||Kalan|~m
  `);
  const sheet = readXlsx(reportOf(books, file)).sheet();
  expect(sheet.row(1)).toEqual(['Proje: Kısa Film', 'Adı Soyadı:', 'Emre', 'Dönem:', '02.05.2026 – 15.05.2026']);
  expect(['C5', 'C6', 'C7'].map(sheet.value)).toEqual([1500, 5000, 3500]);
});

test('a formula that only Excel can compute keeps its value if it reads nothing new, and otherwise has none', () => {
  const { file } = drawForm('|=FACT(3)|=MEDIAN(C3:C4)\nH|Tarih|Firma|Tutar\n2|');
  const saved = edited(file, { 'xl/worksheets/sheet1.xml': (xml) => xml.replaceAll('</f>', '</f><v>6</v>') });
  expect(['A1', 'B1'].map(readXlsx(reportOf(booksWith([{ amount: 100 }]), saved)).sheet().value)).toEqual([6, null]);
});

test('a name that is defined by itself is left to Excel', () => {
  const form = edited(drawForm('|=Pay\nH|Tarih|Firma|Tutar\n2|').file, {
    'xl/workbook.xml': (xml) =>
      xml.replace('</sheets>', '$&<definedNames><definedName name="Pay">Pay+Pay</definedName></definedNames>'),
  });
  const sheet = readXlsx(reportOf(booksWith([{ amount: 100 }]), form)).sheet();
  expect(sheet.cell('A1')).toMatchObject({ formula: 'Pay', value: null });
});

test('a sheet that keeps Lotus 1-2-3’s rules counts an empty text as zero', () => {
  const { file } = drawForm('|=""|=A1+C3\nH|Tarih|Firma|Tutar\n2|');
  const lotus = edited(file, {
    'xl/worksheets/sheet1.xml': (xml) => xml.replace('<sheetPr', '$& transitionEvaluation="1"'),
  });
  const results = [file, lotus].map((form) =>
    readXlsx(reportOf(booksWith([{ amount: 100 }]), form))
      .sheet()
      .value('B1'),
  );
  expect(results).toEqual(['#VALUE!', 1]);
});

describe('no file is written', () => {
  const FORM = 'H|Tarih|Firma|Tutar\n1|\n1|\n1|\nB|Toplam||=SUM(C3:C4)|=C5+1';
  const attempt = (corrections) => () => filled(FORM, variedExpenses(5), corrections);

  test('where the total would miss a line, whether or not the mapping names its cell', () => {
    expect(attempt({})).not.toThrow();
    expect(attempt({ startRow: 2 })).toThrow('total_mismatch');
    expect(attempt({ startRow: 2, cells: {} })).toThrow('total_mismatch');
  });

  test('where the total would hold something else too', () => {
    expect(attempt({ cells: { D5: { field: 'total', unsure: false } } })).toThrow('total_mismatch');
  });

  test('by a mapping that does not fit', () => {
    expect(attempt({ sheet: 'Yok' })).toThrow('mapping_unusable');
  });

  test('past the limit on lines', () => {
    const books = booksWith([{ amount: 100 }]);
    const expenses = Array(MAX_REPORT_LINES + 1).fill([...books.expenses.values()][0]);
    expect(() => writeReport({ books, expenses, language: 'tr', today: TODAY })).toThrow('too_many_lines');
  });
});
