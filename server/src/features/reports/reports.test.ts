import { hash } from 'node:crypto';
import { lira } from '@set-defteri/domain/money';
import { uploadReceipt } from '@set-defteri/domain/receipts';
import { downloadReport, downloadReportReceipts, listReports } from '@set-defteri/domain/reports';
import { addressOf, MAX_REPORT_LINES } from '@set-defteri/domain/templates';
import { from, newExpense, newId } from '@set-defteri/domain/test/production';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { copyExpense } from '../../../test/copy-expense';
import { drawnForm, formReader, reporting } from '../../../test/reporting';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer({ reader: formReader });

const cellAt = (sheet, address) => sheet.cells.find((cell) => addressOf(cell) === address);
const numbersOf = (sheets) => sheets.flatMap(({ cells }) => cells.flatMap(({ number }) => number ?? []));

test('three of 10,05 at 20% have 1,68 of VAT each and 5,04 in all, in the default workbook', async () => {
  const { member, grant, generate, sheetsOf } = await reporting(server);
  for (let count = 0; count < 3; count++) await member.spends(1005);
  await grant(1);

  const report = await generate();

  expect(report).toMatchObject({ state: 'ready', templateName: null, tally: { lines: 3, total: 3015 } });
  const numbers = numbersOf(await sheetsOf(report));
  expect(numbers.filter((number) => number === 1.68).length).toBeGreaterThanOrEqual(3);
  expect(numbers).toEqual(expect.arrayContaining([5.04, 30.15]));
});

test('forty lines of 100 on a form of five rows total 4.000, and the signatures move down', async () => {
  const { member, grant, confirmedForm, generate, sheetsOf } = await reporting(server);
  await member.syncs(Array.from({ length: 40 }, () => member.command(newExpense(member.id, { amount: lira(100) }))));
  await grant(1);

  const report = await generate({ templateId: await confirmedForm() });

  const [sheet] = await sheetsOf(report);
  expect(report.templateName).toBe('Masraf formu');
  expect(cellAt(sheet, 'D44')).toMatchObject({ formula: 'SUM(D4:D43)', number: 4000 });
  expect(cellAt(sheet, 'A46').text).toBe('Teslim Eden');
});

test("a later week's form starts from the cash that the weeks before have left", async () => {
  const { owner, member, grant, confirmedForm, generate, sheetsOf } = await reporting(server);
  const advance = await owner.gives(member, lira(10_000));
  await member.spends(lira(4_000), { ...from(advance), date: '2026-05-04' });
  await member.spends(lira(2_500), { ...from(advance), date: '2026-05-11' });
  await grant(1);
  const form = drawnForm(`
    |Alınan Avans:|_
    H|Sıra No|Tarih|Firma|Tutar
    5||~d||~m
    B|TOPLAM|<|<|=SUM({D})~m
    B|Kalan Avans|<|<|=B1-D8~m`);

  const [sheet] = await sheetsOf(
    await generate({ templateId: await confirmedForm(form), scope: { from: '2026-05-11' } }),
  );

  expect(['B1', 'D8', 'D9'].map((address) => cellAt(sheet, address).number)).toEqual([6000, 2500, 3500]);
});

test('a merchant that looks like a formula or markup stays text', async () => {
  const { member, grant, confirmedForm, generate, sheetsOf } = await reporting(server);
  await member.spends(lira(1), { merchant: '=1+1', date: '2026-05-01' });
  await member.spends(lira(1), { merchant: '<b>A & B\u0007', date: '2026-05-02' });
  await grant(1);

  const [sheet] = await sheetsOf(await generate({ templateId: await confirmedForm() }));

  expect(['C4', 'C5'].map((address) => cellAt(sheet, address).text)).toEqual(['=1+1', '<b>A & B']);
  expect(cellAt(sheet, 'C4').formula).toBeUndefined();
});

test('a report holds what its scope names, and never a rejected expense', async () => {
  const { owner, member, grant, generate } = await reporting(server);
  await owner.approves(await member.spends(lira(100), { date: '2026-05-10' }));
  await owner.approves(await member.spends(lira(200), { date: '2026-05-11' }));
  await owner.rejects(await member.spends(lira(400), { date: '2026-05-10' }));
  await member.spends(lira(800), { date: '2026-05-10' });
  await owner.approves(await owner.spends(lira(1600), { date: '2026-05-10' }));
  await grant(2);

  const scope = { membershipId: member.id, to: '2026-05-10', approvedOnly: true };
  expect(await generate({ scope })).toMatchObject({ scope, tally: { lines: 1, total: lira(100) } });
  expect((await generate()).tally).toMatchObject({ lines: 4, total: lira(2700) });
});

test('books of several pages are read whole', async () => {
  const { member, grant, confirmedForm, generate } = await reporting(server);
  await copyExpense(server, await member.spends(lira(1)), 10_000);
  await grant(1);

  const { tally } = await generate({ templateId: await confirmedForm() });

  expect(tally).toMatchObject({ lines: 10_001, total: lira(10_001) });
});

test('the receipts keep the line numbers that the report gave them, and one that came late joins them', async () => {
  const { member, projectId, call, grant, generate } = await reporting(server);
  async function photographs(merchant, date) {
    const file = Buffer.from(`%PDF-${merchant}`);
    const receipt = { hash: hash('sha256', file), mediaType: 'application/pdf' };
    const expense = await member.spends(lira(1250), { merchant, date, receipt });
    const params = { projectId, expenseId: expense.id, hash: receipt.hash };
    return { ...expense, send: () => member.call(uploadReceipt, { params, body: file }) };
  }
  await member.spends(lira(5), { date: '2026-05-01' });
  const [sent, late] = [await photographs('../Büfe <1>', '2026-05-02'), await photographs('Nalbur', '2026-05-03')];
  await sent.send();
  await grant(1);
  const report = await generate();
  async function zipped() {
    const entries = unzipSync((await call(downloadReportReceipts, { reportId: report.id })).body);
    return Object.entries(entries).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]);
  }

  await member.spends(lira(5), { date: '2026-04-01' });
  await member.does({ type: 'expense.delete', expenseId: sent.id, revision: sent.revision });
  const second = ['2 - 2026-05-02 - .. Büfe 1 - 1.250,00.pdf', '%PDF-../Büfe <1>'];
  expect(await zipped()).toEqual([second, ['Eksik fişler.txt', expect.stringContaining('3 - 2026-05-03 - Nalbur')]]);

  await late.send();
  expect(await zipped()).toEqual([second, ['3 - 2026-05-03 - Nalbur - 1.250,00.pdf', '%PDF-Nalbur']]);
});

test('only the owners of its own project order, list or fetch a report', async () => {
  const { member, projectId, grant, order, generate } = await reporting(server);
  const other = await reporting(server);
  await grant(1);
  const params = { projectId, reportId: (await generate()).id };

  expect((await order({}, member)).status).toBe(403);
  expect((await order({}, other.owner)).status).toBe(404);
  for (const endpoint of [listReports, downloadReport, downloadReportReceipts]) {
    expect((await member.call(endpoint, { params })).status).toBe(403);
    expect((await other.owner.call(endpoint, { params })).status).toBe(404);
  }
  expect((await other.call(downloadReport, { reportId: params.reportId })).status).toBe(404);
});

test('an order of more than 200.000 lines is refused at once, and a narrower one is taken', async () => {
  const { member, grant, order, listed } = await reporting(server);
  await copyExpense(server, await member.spends(lira(1)), MAX_REPORT_LINES);
  await grant(1);

  expect(await order()).toMatchObject({ status: 422, body: { code: 'too_many_lines' } });
  expect(await listed()).toEqual([]);
  expect((await order({ scope: { episodeId: newId() } })).status).toBe(200);
}, 300_000);
