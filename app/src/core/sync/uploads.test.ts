import { resave } from '@set-defteri/domain/expenses';
import { uploadReceipt } from '@set-defteri/domain/receipts';
import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import { newExpense } from '@set-defteri/domain/test/production';
import { hashOf, photoFile } from '../../../test/memory-disk';
import { memoryProduction } from '../../../test/memory-production';
import { refusal, working } from '../../../test/memory-server';

const DAY_MS = 86_400_000;

async function memberWithCamera() {
  const production = memoryProduction();
  const phone = await production.phoneOf(production.member);
  const photograph = async (content) => (await phone.app.workspace().keepPhoto(photoFile(content))).receipt;
  const saveWithPhoto = async (content, fields = {}) =>
    phone.run(newExpense(production.member.id, { receipt: await photograph(content), ...fields }));
  return { ...production, phone, photograph, saveWithPhoto };
}

test('an entry is pending until its photo is up, and one failing photo holds up no other', async () => {
  const { phone, books, server, clock, saveWithPhoto } = await memberWithCamera();
  server.network = (deliver, { body }) => (String(body) === 'first' ? refusal(500, 'server_error') : deliver());
  await saveWithPhoto('first');
  await saveWithPhoto('second');
  await clock.pass(30_000);
  const [first, second] = books().expenses.values();
  expect([first.receiptState, second.receiptState]).toEqual(['awaited', 'stored']);
  expect(phone.state().pending).toBe(1);
  expect(phone.view().pendingIds).toEqual(new Set([first.id]));

  server.network = working;
  await clock.pass(30_000);
  expect(phone.state()).toMatchObject({ pending: 0, fault: null });
});

test('a scanned photo is sent again only where the server no longer has it', async () => {
  const { server, saveWithPhoto } = await memberWithCamera();
  server.scans.set(hashOf('kept'), Buffer.from('kept'));
  await saveWithPhoto('kept', { source: 'scan' });
  await saveWithPhoto('gone', { source: 'scan' });
  expect([...server.files.values()].map(String)).toEqual(['kept', 'gone']);
  expect(server.calls.filter(({ endpoint }) => endpoint === uploadReceipt)).toHaveLength(1);
});

test('a photo that was replaced before it went up is sent after all, when an edit from elsewhere names it', async () => {
  const { phone, owner, books, server, photograph, saveWithPhoto } = await memberWithCamera();
  server.network = (deliver, { body }) => (String(body) === 'first' ? refusal(409, 'receipt_replaced') : deliver());
  await saveWithPhoto('first');
  const [asOwnerSawIt] = books().expenses.values();
  await phone.run(resave({ ...asOwnerSawIt, receipt: await photograph('second') }));
  expect(phone.state()).toMatchObject({ pending: 0, attention: [] });

  server.network = working;
  await server.clock.pass(1000);
  owner.does(resave({ ...asOwnerSawIt, note: 'Düzeltildi' }));
  await phone.sync();
  expect([...books().expenses.values()]).toMatchObject([
    { receipt: { hash: hashOf('first') }, receiptState: 'stored' },
  ]);
});

test('a photo that the server refuses waits in Needs attention', async () => {
  const { phone, server, saveWithPhoto } = await memberWithCamera();
  server.network = (deliver, { method }) => (method === 'PUT' ? refusal(422, 'receipt_mismatch') : deliver());
  await saveWithPhoto('paint');
  expect(phone.state()).toMatchObject({ pending: 0, attention: [{ problem: 'photo_refused' }] });

  server.network = working;
  await phone.resend(phone.state().attention[0]);
  expect(server.files.size).toBe(1);
});

test.each([
  ['file_type_unsupported', photoFile('GIF89a', 'image/gif')],
  ['file_too_large', { ...photoFile('huge'), bytes: RECEIPT_LIMITS.bytes + 1 }],
  ['file_damaged', photoFile('')],
])('a file is refused at once with %s', async (code, file) => {
  const { phone } = await memberWithCamera();
  expect(await phone.app.workspace().keepPhoto(file)).toEqual({ ok: false, code });
});

test('a photo is thrown away only when nothing holds it', async () => {
  const { phone, owner, clock, photograph, saveWithPhoto } = await memberWithCamera();
  await saveWithPhoto('uploaded');
  owner.does({ type: 'project.archive', archived: true });
  await saveWithPhoto('refused');
  const drafts = phone.app.workspace().shelf('drafts', (receipt) => [receipt.hash]);
  await drafts.put('1', await photograph('in a draft'));
  await photograph('never saved');

  async function keptAfter(days) {
    clock.skip(days * DAY_MS);
    await phone.restart();
    return phone.app.workspace().photos.hashes();
  }
  expect(await keptAfter(1)).toHaveLength(4);
  expect(await keptAfter(7)).toEqual(['uploaded', 'refused', 'in a draft'].map(hashOf));
  expect(await keptAfter(365)).toEqual(['refused', 'in a draft'].map(hashOf));
});
