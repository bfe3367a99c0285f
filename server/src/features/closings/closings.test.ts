import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { downloadClosing } from '@set-defteri/domain/closings';
import { lira } from '@set-defteri/domain/money';
import { uploadReceipt } from '@set-defteri/domain/receipts';
import { from, newId } from '@set-defteri/domain/test/production';
import { parse as parseDisposition } from 'content-disposition';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { production } from '../../../test/production';
import { readPdf } from '../../../test/read-pdf';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();

const fetchPdf = (person, { id }) =>
  person.call(downloadClosing, { params: { projectId: person.projectId, closingId: id } });
const pagesOf = async (person, closing) => readPdf((await fetchPdf(person, closing)).body);
const plainPhoto = (background) =>
  sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function crew() {
  const { owner, member, ...rest } = await production(server);
  let day = 10;

  /** An approved expense, a day after the one before. */
  async function spends(amount, { file, sent = true, mediaType = 'image/jpeg', ...fields } = {}) {
    const receipt = file ? { hash: hash('sha256', file), mediaType } : null;
    const expense = await member.spends(lira(amount), { date: `2026-04-${++day}`, receipt, ...fields });
    const params = { projectId: member.projectId, expenseId: expense.id, hash: receipt?.hash };
    if (file && sent) expect(await member.call(uploadReceipt, { params, body: file })).toMatchObject({ status: 204 });
    await owner.approves(expense);
  }
  const closes = (cash) => owner.pulls().then(() => owner.closes(member, cash));
  return { owner, member, spends, closes, ...rest };
}

test('a short closing is one A4 page, with its arithmetic, numbered lines, totals and signature boxes', async () => {
  const { owner, member, spends, closes } = await crew();
  const advance = await owner.gives(member, lira(25_000));
  await spends(19_400, { ...from(advance), merchant: 'Işıkçı Çağrı Şölen', documentNumber: '0042' });
  await spends(1500, { ...from(advance), vatRate: 0, documentType: 'none' });
  await spends(1200, { ...from(advance), kind: 'refund', merchant: 'Nalbur' });
  await spends(4200, { paidFrom: 'company' });
  await owner.rejects(await member.spends(lira(850), from(advance)));

  const reply = await fetchPdf(owner, await closes({ cashReturned: lira(5000) }));
  expect(reply.headers['content-type']).toBe('application/pdf');
  const [page, ...others] = await readPdf(reply.body);
  expect(others).toEqual([]);
  expect(page.size).toEqual([595, 842]);
  expect(page.lines).toEqual(
    expect.arrayContaining([
      'Alınan avans ₺25.000,00',
      'Avanstan harcanan -₺19.700,00',
      'Kalan ₺5.300,00',
      'Nakit iadesi -₺5.000,00',
      'Sonraki döneme devir ₺300,00',
      'Şirketin ödediği ₺700,00 ₺4.200,00',
      'Toplam ₺3.733,33 ₺23.900,00',
    ]),
  );
  expect(page.text).toMatch(/ 1 11\.04\.2026 Işıkçı Çağrı Şölen Yemek Fiş 0042 Avanstan ₺3\.233,33 ₺19\.400,00 2 /);
  expect(page.text).toMatch(/ 3 13\.04\.2026 Nalbur Ürün iadesi .* -₺200,00 -₺1\.200,00 4 /);
  expect(page.text).toContain('Avansı alan Emre Tarih ve imza Kapatan Selin Tarih ve imza Onaylayan');
  expect(page.text).not.toContain('850');
});

test("a later closing brings the last one's remainder forward, in the caller's language, and leaves that paper as it was", async () => {
  const { owner, member, join, spends, closes } = await crew();
  const producer = await join('Alex', { language: 'en' });
  await owner.does({ type: 'crew.setRole', membershipId: producer.id, role: 'owner' });
  await owner.gives(member, lira(5000));
  const first = await closes({ cashReturned: lira(2000) });
  const [signed] = await pagesOf(owner, first);

  const handOver = await member.handsOver(producer, lira(2500));
  await producer.does({ type: 'advance.receive', advanceId: handOver.id });
  await spends(2400, { paidFrom: 'pocket' });
  const [page] = await pagesOf(producer, await closes({ cashPaidOut: lira(1000) }));

  expect(page.lines).toEqual(
    expect.arrayContaining([
      'Brought forward ₺3,000.00',
      'Handed on -₺2,500.00',
      'Spent from own pocket -₺2,400.00',
      'Cash paid out ₺1,000.00',
      'Carried forward -₺900.00',
    ]),
  );
  expect(page.text).toContain('Handed on to: Alex -₺2,500.00');
  expect(page.text).toContain('₺900.00 owed to the holder');
  expect((await pagesOf(owner, first))[0].text).toBe(signed.text);
});

test('owners and the member concerned get it, and nobody gets one that was undone', async () => {
  const { projectId, owner, member, join, invite, person, closes } = await crew();
  await owner.gives(member, lira(100));
  const closing = await closes();
  const statusFor = async (caller, asked = closing) => (await fetchPdf(caller, asked)).status;

  expect([await statusFor(owner), await statusFor(member)]).toEqual([200, 200]);
  for (const other of [await join('Ayşe'), await invite('Can'), await person('Deniz')])
    expect(await statusFor(other)).toBe(404);
  expect(await statusFor({ call: server.call, projectId })).toBe(401);
  expect(await statusFor(owner, { id: newId() })).toBe(404);

  await owner.does({ type: 'crew.remove', membershipId: member.id });
  expect(await statusFor(member)).toBe(404);
  await owner.does({ type: 'closing.undo', closingId: closing.id, membershipId: member.id });
  expect(await fetchPdf(owner, closing)).toMatchObject({ status: 409, body: { code: 'closing_undone' } });
});

test("each receipt stands under its line's number, and one that is missing or damaged is said to be", async () => {
  const { owner, spends, closes } = await crew();
  const invoice = await readFile(new URL('../../../../samples/receipts/invoice.pdf', import.meta.url));
  await spends(10, { file: await plainPhoto('red') });
  await spends(20);
  await spends(30, { file: await plainPhoto('lime') });
  await spends(40, { file: await plainPhoto('blue'), sent: false });
  await spends(50, { file: (await plainPhoto('black')).subarray(0, 40) });
  await spends(60, { file: invoice, mediaType: 'application/pdf' });

  const [, receipts, more] = await pagesOf(owner, await closes());
  const strongestAt = async (across) => (await receipts.colourAt(across, 0.3)).findIndex((channel) => channel > 200);
  expect(receipts.text).toMatch(/Satır 1 ₺10,00 .* Satır 3 ₺30,00 .* Satır 4 .* ulaşmadı\. Satır 5 .* açılamadı/);
  expect([await strongestAt(0.25), await strongestAt(0.75)]).toEqual([0, 1]);
  expect(more.text).toMatch(/Satır 6 ₺60,00 .* ilk sayfası · Yemek$/);
});

test('a store that is down cuts the download short and is reported, rather than giving a paper without receipts', async () => {
  const { owner, spends, closes } = await crew();
  await spends(10, { file: await plainPhoto('red') });
  const closing = await closes();
  vi.spyOn(server.files, 'get').mockRejectedValueOnce(new Error('The store is down'));

  await expect(fetchPdf(owner, closing)).rejects.toThrow(/destroyed before completion/);
  expect(server.monitor.reports).toHaveLength(1);
  expect(await pagesOf(owner, closing)).toHaveLength(2);
});

test("what people typed stays text, on the page and in the file's name", async () => {
  const { owner, join } = await crew();
  const member = await join('Şule "<b>"\r\nX: 1');
  for (const merchant of ['=1+1', 'A & <B>', ') Tj (\\', 'iki\nsatır\u0007\u0085']) {
    await owner.approves(await member.spends(lira(10), { merchant }));
  }
  const reply = await fetchPdf(owner, await owner.closes(member));

  const [{ text }] = await readPdf(reply.body);
  for (const printed of ['=1+1', 'A & <B>', ') Tj (\\', 'iki satır']) expect(text).toContain(` ${printed} Yemek`);
  expect(parseDisposition(reply.headers['content-disposition']).parameters.filename).toBe(
    'Avans kapama 1 - Şule b X 1.pdf',
  );
});
