import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { spentOn } from '@set-defteri/domain/books';
import { sumOf } from '@set-defteri/domain/money';
import { beforeAll, expect, test } from 'vitest';
import { FORMS, totalsOn } from '../../server/test/forms/collection';
import { drawForm } from '../../server/test/forms/draw-form';
import { booksWith, edited, reportOf, variedExpenses } from '../../server/test/forms/fill';
import { FURNISHED_FORM } from '../../server/test/forms/furnished-form';
import { readXlsx } from '../../server/test/forms/read-xlsx';

const ALWAYS_RECALCULATE = `<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Calc/Formula/Load"><prop oor:name="OOXMLRecalcMode"><value>0</value></prop></item>
</oor:items>`;

/** LibreOffice opens each file, works every formula out afresh, and saves it. */
async function recalculate(files) {
  const folder = await mkdtemp(join(tmpdir(), 'forms-'));
  try {
    await mkdir(join(folder, 'user'));
    await writeFile(join(folder, 'user/registrymodifications.xcu'), ALWAYS_RECALCULATE);
    const names = files.map((_, index) => `${index}.xlsx`);
    await Promise.all(files.map((file, index) => writeFile(join(folder, names[index]), file)));
    const options = [
      `-env:UserInstallation=${pathToFileURL(folder).href}`,
      '--headless',
      '--convert-to',
      'xlsx',
      '--outdir',
      'out',
    ];
    await promisify(execFile)('soffice', [...options, ...names], { cwd: folder });
    return await Promise.all(names.map((name) => readFile(join(folder, 'out', name))));
  } finally {
    await rm(folder, { recursive: true });
  }
}

const FORMULAS = `AVERAGE({D}) MIN({D}) MAX({D}) COUNT({D}) COUNTA({B}) COUNTBLANK({E}) SUBTOTAL(109,{D}) PRODUCT(D2,D3)
  SUMIF({C},"yemek",{D}) SUMIF({D},">1000") SUMIFS({D},{C},"<>Taksi",{B},"*1") COUNTIF({B},"Sat*5*") COUNTIFS({D},"<0",{C},"Taksi")
  SUMPRODUCT(({C}="Taksi")*{D}) ROUND(2.675,2) ROUND(-D2/4,1) ROUNDUP(D3,0) ROUNDDOWN(D3,-1) TRUNC(D4) INT(D4) ABS(D4) MOD(D4,7)
  IFERROR(D2/E2,"-") D2/E2 ISERROR(C2+1) IF(AND(D2>0,OR(E2="",NOT(D3>0))),"a","b") IF(ISBLANK(E2),N(B2),1) ISNUMBER(B2)+ISTEXT(B2)
  B2&"/"&LEFT(C2,3)&LEN(TRIM(B2)) CONCATENATE(C2,":",7) TEXT(A2,"yyyy-mm-dd") VLOOKUP("Taksi",C2:D4,2,FALSE) YEAR(A2)+MONTH(A2)*DAY(A2)
  INDEX({B},MATCH("Kostüm",{C},0)) MATCH("Yok",{C},0) ROWS({D}) -D2^2 D2*20% ("a"<"B")+(D2<"1") EXACT(C2,"yemek")*1`;

const LINES = 200;
const books = booksWith(variedExpenses(LINES));
const TOTAL = sumOf(books.expenses.values(), spentOn) / 100;

const everyFunction = FORMULAS.split(/\s+/).map((formula) => `||||||=${formula}`);
const { file: calculations } = drawForm(
  `H|Tarih|Firma|Kategori|Tutar|Plaka\n3|\nB|Toplam|||=SUM({D})\n${everyFunction.join('\n')}`,
);
const reports = [
  ...FORMS.filter(({ right }) => right),
  { name: 'a form with a table, a chart and notes', file: FURNISHED_FORM },
  { name: 'a form with every function that we compute', file: calculations },
  { name: 'the default workbook' },
].map((form, index) => ({ ...form, index, report: reportOf(books, form.file) }));

const falsified = edited(reportOf(books, calculations), {
  'xl/worksheets/sheet1.xml': (xml) => xml.replace(`<v>${TOTAL}<`, '<v>1<'),
});
let recalculated;

beforeAll(async () => {
  recalculated = await recalculate([...reports.map(({ report }) => report), falsified]);
}, 600_000);

test('LibreOffice does not trust a stored value', () => {
  expect(readXlsx(falsified).sheet().value('D202')).toBe(1);
  expect(readXlsx(recalculated.at(-1)).sheet().value('D202')).toBeCloseTo(TOTAL, 6);
});

const rounded = (value) => (typeof value === 'string' ? value : Number(Number(value).toFixed(6)) + 0);

test.each(reports)(
  `LibreOffice agrees with every stored value of ${LINES} lines on $name`,
  ({ index, report, right }) => {
    const [ours, theirs] = [readXlsx(report), readXlsx(recalculated[index])];
    for (const sheet of ours.sheets) {
      const filled = sheet.cells.filter(({ value, formula }) => value !== null || formula);
      const valuesOn = (read) =>
        Object.fromEntries(filled.map(({ address }) => [address, rounded(read.value(address) ?? 'no value')]));
      expect(valuesOn(sheet)).toEqual(valuesOn(theirs.sheet(sheet.name)));
    }
    for (const total of right ? totalsOn(theirs, right, LINES) : []) expect(total).toBeCloseTo(TOTAL, 6);
  },
);
