import { signUp, updateAccount, refreshSession, signOut } from '@set-defteri/domain/accounts';
import { Failure } from '@set-defteri/domain/api';
import { checkDuplicates, Paper } from '@set-defteri/domain/duplicates';
import { markNotificationsRead } from '@set-defteri/domain/notifications';
import { receiveAppleNotification, redeemPurchase } from '@set-defteri/domain/purchases';
import { deleteTemplate, listTemplates, orderReport } from '@set-defteri/domain/reports';
import { inRows, sync, SyncReply } from '@set-defteri/domain/sync';
import { COMMAND_TYPES, PERMISSIONS } from '@set-defteri/domain/test/permissions';
import { newExpense, newId } from '@set-defteri/domain/test/production';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestStore } from '../../dev/stand-ins/store';
import { DRIVE_CALLBACK_PATH } from '../../src/ports/drive';
import { nameOf, ROUTES } from '../access/routes';
import { startWholeServer } from '../access/whole-server';
import { reporting } from '../reporting';
import { damageFields, damageText } from './damage';
import { trials } from './trials';

const shop = await createTestStore();
const { server, served } = await startWholeServer({ stores: { apple: shop.verifier } });
const crew = await reporting(server);
const people = { ...crew, server, teammate: await crew.join('Ayşe') };
const { owner, member, projectId } = people;
await crew.grant(1_000_000);

const syncOf = (person, commands) => ({
  deviceTime: server.now(),
  commands,
  cursors: person.cursors,
  inboxCursor: person.inboxCursor,
  expensesByColumn: true,
});
const pack = () => shop.sell('credits_5', owner.user.id);
const scope = { from: '2026-05-01', to: '2026-05-31', membershipId: member.id, approvedOnly: false };

/** Where the access table's request leaves out much that could be damaged. */
const FULLER = [
  [
    signUp,
    () => ({ body: { email: `${newId()}@example.com`, password: newId(), name: 'Can', invitationToken: 'a.b.c.d.e' } }),
  ],
  [refreshSession, async () => ({ body: { refreshToken: (await server.signUp()).refreshToken, cookie: false } })],
  [updateAccount, () => ({ body: { name: 'Selin', language: 'tr' } })],
  [sync, () => ({ body: syncOf(owner, [owner.command(newExpense(owner.id))]) })],
  [checkDuplicates, async () => ({ body: { papers: [Paper.parse(await member.spends(100))] } })],
  [markNotificationsRead, () => ({ body: { ids: [newId()] } })],
  [orderReport, () => ({ body: { orderId: newId(), projectId, templateId: null, scope } })],
  [redeemPurchase, async () => ({ body: { store: 'apple', proof: await shop.sign(pack()) } })],
  [
    receiveAppleNotification,
    async () => ({ params: { environment: 'production' }, body: await shop.notify('REFUND', pack()) }),
  ],
  [{ method: 'GET', path: DRIVE_CALLBACK_PATH }, () => ({ query: { state: newId(), code: '4/0Ab' } })],
].map(([endpoint, requestFor]) => [endpoint, 'owner', requestFor]);

/** A test makes its sample once, and damages it anew for each trial. */
let sample;
beforeEach(() => void (sample = undefined));

const expectNoIncident = () => expect(server.monitor.reports.splice(0)).toEqual([]);
afterEach(async () => {
  await server.workers.drain();
  expectNoIncident();
  // Many seeds would otherwise fill the project up.
  for (const { id } of (await crew.call(listTemplates)).body) await crew.call(deleteTemplate, { templateId: id });
});

async function expectAnswered(caller, endpoint, request) {
  // Otherwise most trials would get no further than a 429.
  await sql`delete from rate_limits`.execute(server.db);
  const { status, body } = await caller.call(endpoint, request);
  expectNoIncident();
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(Failure.parse(body).code).toMatch(/^[a-z_]+$/);
  else if (endpoint.path === sync.path) SyncReply.parse(inRows(body));
}

/** As it would go over the wire, where an address holds only text and no half of an emoji. */
function damageRequest(sound, chance) {
  const { params, query, body } = damageFields(sound, chance) ?? {};
  const asText = (fields) =>
    Object.fromEntries(Object.entries(fields ?? {}).map((field) => field.map((part) => String(part).toWellFormed())));
  const address = { params: asText(params), query: asText(query) };
  if (Buffer.isBuffer(body) || body === undefined) return { ...address, body };

  const [json, type] = [JSON.stringify(body), 'application/json'].map((text) =>
    chance.happens(0.08) ? damageText(text, chance) : text,
  );
  return { ...address, body: json, headers: { 'content-type': type } };
}

for (const name of served) {
  const known = [...FULLER, ...ROUTES].find(([endpoint]) => nameOf(endpoint) === name);
  if (!known) throw new Error(`The access table has no request for ${name}`);
  const [endpoint, allowed, requestFor = () => ({})] = known;
  const path = name.split(' ')[1].replace('*', ':rest');

  async function damaged(chance) {
    sample ??= await requestFor(people);
    const values = { projectId, rest: 'main.js', ...sample.params };
    const names = path.match(/(?<=:)\w+/g);
    const params = names && Object.fromEntries(names.map((param) => [param, values[param]]));
    const parts = Object.entries({ params, query: sample.query, body: sample.body }).filter(([, part]) => part);
    return damageRequest(Object.fromEntries(parts.length > 0 ? parts : [['query', { unasked: '1' }]]), chance);
  }
  // A sign-out that has lost its refresh token would end the caller's own session.
  const caller = endpoint === signOut ? server : people[allowed.split(' ')[0]];
  const count = endpoint.body ? 20 : 8;
  trials(`${name} is answered`, count, damaged, (request) =>
    expectAnswered(caller, { method: endpoint.method, path }, request),
  );
}

for (const type of COMMAND_TYPES) {
  const [allowed, setUp] = PERMISSIONS[type];
  const sender = () => sample.people[allowed.split(' ')[0] || 'owner'];

  async function newSample() {
    // A command that gets through may remove its member, or end its invitation.
    const own = { ...people };
    if (type.startsWith('crew.')) own.member = await crew.join('Can');
    if (type.startsWith('invitation.')) own.invited = await crew.invite('Deniz');
    await owner.pulls();
    return { people: own, fields: await setUp(own) };
  }

  async function damaged(chance) {
    sample ??= await newSample();
    return sender().command(
      { ...damageFields(sample.fields, chance), type },
      type === 'project.create' ? { projectId: newId() } : {},
    );
  }

  trials(`the command ${type} is answered`, type === 'expense.save' ? 40 : 6, damaged, async (command) => {
    await expectAnswered(sender(), sync, { body: syncOf(sender(), [command]) });
    if (type === 'project.archive') await owner.tries({ type, archived: false });
  });
}

test('the books that all of this left can be pulled and reported', async () => {
  owner.cursors = {};
  await owner.pulls();
  expect(await crew.generate()).toMatchObject({ state: 'ready' });
});
