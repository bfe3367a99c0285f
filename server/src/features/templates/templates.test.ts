import { lira } from '@set-defteri/domain/money';
import * as reports from '@set-defteri/domain/reports';
import { blankMapping, TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { drawnForm, FIVE_LINE_FORM, formReader, reporting } from '../../../test/reporting';
import { startTestServer } from '../../../test/test-server';
import { templateKeyOf } from './stored';

const server = await startTestServer({ reader: formReader });

test('an uploaded form comes with a proposed mapping, and can be used only once that is confirmed', async () => {
  const { call, upload, grant, order } = await reporting(server);
  await grant(1);

  const { id: templateId, mapping, ...template } = (await upload(FIVE_LINE_FORM)).body;

  expect(template).toMatchObject({ name: 'Masraf formu', confirmed: false, sheetNames: ['Sayfa1'] });
  expect(mapping).toMatchObject({ startRow: 4, lastRow: 8, columns: { B: { field: 'date' }, D: { field: 'amount' } } });
  const sheet = await call(reports.getTemplateSheet, { templateId }, { query: { name: 'Sayfa1' } });
  expect(sheet.body.cells[0].text).toBe('MASRAF FORMU');
  expect((await order({ templateId })).body.code).toBe('template_unconfirmed');

  await call(reports.confirmMapping, { templateId }, { body: { ...mapping, rowsUnsure: true } });

  const { body: confirmed } = await call(reports.getTemplate, { templateId });
  expect(confirmed).toMatchObject({ confirmed: true, mapping: { rowsUnsure: false } });
  expect((await order({ templateId })).status).toBe(200);
});

test('a form with no table to find is mapped by hand, and a mapping with no amount is refused', async () => {
  const { member, call, upload, grant, generate, sheetsOf } = await reporting(server);
  await member.spends(lira(75), { merchant: 'Nalbur' });
  await grant(1);
  const { id: templateId, mapping } = (await upload(drawnForm('|K1|K2'))).body;
  const confirm = (body) => call(reports.confirmMapping, { templateId }, { body });
  expect(mapping).toBeNull();

  const named = reports.withColumn(blankMapping('Sayfa1', 'tr'), 'A', 'merchant');
  expect((await confirm(named)).body.code).toBe('amount_missing');
  expect((await confirm({ ...named, sheet: 'Sayfa2' })).body.code).toBe('sheet_missing');
  await confirm(reports.withColumn(named, 'B', 'amount'));

  const [{ cells }] = await sheetsOf(await generate({ templateId }));
  expect(cells.filter(({ row }) => row === 2)).toMatchObject([{ text: 'Nalbur' }, { number: 75 }]);
});

const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

test.for([
  ['template_old_format', COMPOUND_FILE],
  ['template_password_protected', Buffer.concat([COMPOUND_FILE, Buffer.from('EncryptedPackage', 'utf16le')])],
  ['template_has_macros', Buffer.from(zipSync({ ...unzipSync(FIVE_LINE_FORM), 'xl/vbaProject.bin': COMPOUND_FILE }))],
  ['template_not_xlsx', Buffer.from('Tarih;Firma;Tutar')],
  ['template_damaged', FIVE_LINE_FORM.subarray(0, 600)],
  ['request_too_large', Buffer.alloc(TEMPLATE_LIMITS.bytes + 1)],
])('a file is refused as %s, and nothing is kept', async ([code, file]) => {
  const { call, upload } = await reporting(server);
  expect((await upload(file)).body).toEqual({ code });
  expect((await call(reports.listTemplates)).body).toEqual([]);
});

test('a template is renamed, and deleted with its file, and its reports stay', async () => {
  const { projectId, call, grant, confirmedForm, generate, sheetsOf } = await reporting(server);
  await grant(1);
  const templateId = await confirmedForm();
  const report = await generate({ templateId });

  await call(reports.renameTemplate, { templateId }, { body: { name: ' Kanal formu ' } });
  expect((await call(reports.listTemplates)).body).toMatchObject([{ name: 'Kanal formu', confirmed: true }]);

  await call(reports.deleteTemplate, { templateId });
  await server.workers.drain();
  expect((await call(reports.listTemplates)).body).toEqual([]);
  expect(await server.files.get(templateKeyOf({ projectId, templateId }))).toBeNull();
  expect(await sheetsOf(report)).toHaveLength(1);
});

test('only the owners of its own project reach a template', async () => {
  const { member, projectId, upload } = await reporting(server);
  const other = await reporting(server);
  const { id: templateId, mapping } = (await upload(FIVE_LINE_FORM)).body;
  const [params, query] = [{ projectId, templateId }, { name: 'Sayfa1' }];
  const ofOne = [
    [reports.getTemplate],
    [reports.getTemplateSheet],
    [reports.confirmMapping, mapping],
    [reports.renameTemplate, { name: 'Benim' }],
    [reports.deleteTemplate],
  ];

  for (const [endpoint, body] of [...ofOne, [reports.listTemplates], [reports.uploadTemplate, FIVE_LINE_FORM]]) {
    expect((await member.call(endpoint, { params, query, body })).status).toBe(403);
  }
  for (const [endpoint, body] of ofOne) {
    expect((await other.call(endpoint, { templateId }, { query, body })).status).toBe(404);
  }
  expect((await other.order({ templateId })).body.code).toBe('template_missing');
});
