import { getCredits } from '@set-defteri/domain/credits';
import { resave } from '@set-defteri/domain/expenses';
import { getHistory } from '@set-defteri/domain/history';
import { lira } from '@set-defteri/domain/money';
import { redeemPurchase } from '@set-defteri/domain/purchases';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import * as reports from '@set-defteri/domain/reports';
import { getScanResults } from '@set-defteri/domain/scans';
import { COMMAND_TYPES, PERMISSIONS } from '@set-defteri/domain/test/permissions';
import { from, newExpense, newId } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { memoryClock } from '../../app/test/memory-clock';
import { photoFile } from '../../app/test/memory-disk';
import { createTestStore } from '../../server/dev/stand-ins/store';
import { version } from '../../server/package.json';
import { newPhoto, spendsWithReceipt } from '../../server/test/drive-production';
import { deviceOf } from '../../server/test/production';
import { reporting } from '../../server/test/reporting';
import { startTestServer } from '../../server/test/test-server';
import { dumpOf } from './dump';
import { startPhone } from './phone';
import { PASSWORD, portsOn, SECRET } from './surroundings';
import { keep } from './recording';

const [files, clock, shop] = [new Map(), memoryClock(), await createTestStore()];
const server = await startTestServer(
  { ...portsOn(files, clock), stores: { apple: shop.verifier } },
  { secret: SECRET },
);

/** Each call that a person has made since this was last emptied, with its reply. */
const calls = [];

async function signUp({ name }) {
  const email = `${name.toLowerCase()}@example.com`;
  const account = await server.signUp({ name, email, password: PASSWORD });
  async function call({ method, path }, request = {}) {
    const sent = structuredClone(request);
    const { status, body } = await account.call({ method, path }, request);
    expect(status, path).toBeLessThan(300);
    calls.push({ email, endpoint: { method, path }, request: sent, reply: { status, body } });
    return { status, body };
  }
  return { ...account, call };
}

const crew = await reporting({ ...server, signUp }, { episodes: [{ id: newId(), name: '1. Bölüm', retired: false }] });
const { owner, member, projectId } = crew;

/** Answers with the ids of some of what it made. */
async function keepBooks() {
  await owner.call(redeemPurchase, {
    body: { store: 'apple', proof: await shop.sign(shop.sell('credits_5', owner.user.id)) },
  });
  const advance = await owner.gives(member, lira(5000));
  const expense = await spendsWithReceipt(member, { merchant: 'Işık Nalbur', note: 'Boya 🎬', ...from(advance) });
  await owner.approves(expense);
  await owner.closes(member, { cashReturned: lira(800) });
  const templateId = await crew.confirmedForm();
  const report = await crew.generate({ templateId });
  return { templateId, reportId: report.id, expenseId: expense.id, subjectId: expense.id, hash: expense.receipt.hash };
}

/** Leaves a phone with an entry in Needs attention, three unsent ones, a photo, and a draft read and one not. */
async function workOnPhone() {
  const [approved, edited] = [await member.spends(lira(90)), await member.spends(lira(45))];
  const phone = await startPhone(server, clock);
  const { device, engine } = phone;
  const picture = async () => photoFile((await newPhoto()).photo);
  const scan = async () => phone.scanner.add(await picture(), { projectId, batchId: newId() });
  const run = (intent) => engine.workspace().run(projectId, intent);
  const edit = (expense) => run(resave({ ...expense, note: 'Gece çekimi' }));

  device.online.set(true);
  await engine.session.signIn({ email: member.user.email, password: PASSWORD });
  await phone.works();
  device.online.set(false);
  await Promise.all([edit(approved), owner.approves(approved), scan()]);
  device.online.set(true);
  await expect.poll(phone.works).toMatchObject({ attention: [{}], drafts: [{ state: 'ready' }] });

  device.online.set(false);
  const { receipt } = await engine.workspace().keepPhoto(await picture());
  await run(newExpense(member.id, { merchant: 'Poyraz Taksi', receipt }));
  await edit(edited);
  await run({ type: 'advance.request', advanceId: newId(), amount: lira(2000), reason: 'Kostüm' });
  await scan();
  expect(phone.shown()).toMatchObject({ pending: 3, drafts: [{ state: 'ready' }, { state: 'queued' }] });
  return phone;
}

async function readEverything(ids, phone) {
  for (const person of [owner, member]) await person.syncs([], { cursors: {}, inboxCursor: null });
  const { listReports, getTemplate, getTemplateSheet, downloadReport } = reports;
  for (const endpoint of [getCredits, getHistory, downloadReceipt, listReports, downloadReport])
    await crew.call(endpoint, ids);
  const { mapping } = (await crew.call(getTemplate, ids)).body;
  await crew.call(getTemplateSheet, ids, { query: { name: mapping.sheet } });
  await member.call(getScanResults, { params: { projectId }, body: { hashes: [phone.drafts[0].receipt.hash] } });
}

async function sendEveryCommand(people, standIns) {
  for (const type of COMMAND_TYPES) {
    const [allowed, setUp] = PERMISSIONS[type];
    const cast = { ...people, ...standIns[type] };
    await cast[allowed.split(' ')[0] || 'owner'].does({ type, ...(await setUp(cast)) });
    if (type === 'project.archive') await cast.owner.does({ type, archived: false });
  }
}

test(`records the formats of version ${version}`, async () => {
  const [teammate, leaver] = [await crew.join('Efe'), await crew.join('Can')];
  const [invited, uninvited, founder] = [
    await crew.invite('Deniz'),
    await crew.invite('Mert'),
    deviceOf(server, await signUp({ name: 'Zeynep' }), newId()),
  ];
  const ids = await keepBooks();
  const phone = await workOnPhone();
  // These leave a report and a mail among the waiting jobs.
  await crew.order({ templateId: ids.templateId });
  await owner.does({ type: 'invitation.send', membershipId: newId(), email: 'ipek@example.com' });

  keep(version, 'database', dumpOf(server.settings.databaseUrl));
  keep(version, 'files', files);
  keep(version, 'time', clock.now());
  keep(version, 'device', { disk: phone.device.disk, shown: phone.shown() });

  calls.length = 0;
  await readEverything(ids, phone);
  keep(version, 'reads', calls.splice(0));

  await sendEveryCommand(
    { owner, member, teammate, invited },
    {
      'project.create': { owner: founder },
      'project.update': { owner: founder },
      'crew.setRole': { member: leaver },
      'crew.remove': { member: leaver },
      'invitation.withdraw': { invited: uninvited },
    },
  );
  keep(version, 'syncs', calls);
});
