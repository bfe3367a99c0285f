import { hash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { redeemPurchase } from '@set-defteri/domain/purchases';
import { isUnderWay, listReports, orderReport } from '@set-defteri/domain/reports';
import { getScanResults, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { createProject, signUp } from '../../server/dev/client';
import { createInvitationProof } from '../../server/src/features/accounts';

const PAUSE_MS = 250;
const MEAL = await readFile(new URL('../../samples/receipts/meal.jpg', import.meta.url));

/** A decoder ignores what follows the picture, and it gives each file a hash of its own. */
const newPhoto = () => Buffer.concat([MEAL, Buffer.from(randomUUID())]);

export async function until(ask) {
  for (; ; await setTimeout(PAUSE_MS)) {
    const answer = await ask();
    if (answer) return answer;
  }
}

// Each deed notes what the server has acknowledged.

async function spend({ member, expenses }) {
  expenses.push(await member.addExpense({ amount: 1000 + expenses.length, file: newPhoto() }));
}

async function buy({ owner, shop, purchases }) {
  const proof = await shop.sign(shop.sell('credits_5', owner.id));
  purchases.push(await owner.call(redeemPurchase, { body: { store: 'apple', proof } }));
}

async function scan({ owner, projectId, scans }) {
  const body = newPhoto();
  const params = { projectId, hash: hash('sha256', body) };
  await owner.call(uploadScan, { params, body });
  scans.push(params.hash);
  await until(async () => {
    const { results } = await owner.call(getScanResults, { params, body: { hashes: [params.hash] } });
    const result = results[params.hash];
    if (result?.problem !== 'reader_failed') return result?.state !== 'processing';
    await owner.call(retryScan, { params });
  });
}

async function report({ owner, projectId, reports }) {
  reports.push(await owner.call(orderReport, { body: { orderId: randomUUID(), projectId } }));
  await until(async () => !(await owner.call(listReports, { params: { projectId } })).some(isUnderWay));
}

/** A project with an owner, who has some credits, and a member. */
export async function newProduction(api, { settings, shop }) {
  async function newPerson(name) {
    const email = `${randomUUID()}@example.com`;
    const link = new URL(await createInvitationProof({ settings, now: Date.now }).linkFor(email));
    return signUp(api, { name, email, password: randomUUID(), invitationToken: link.searchParams.get('invitation') });
  }
  const owner = await newPerson('Selin');
  const project = await createProject(owner);
  const member = await project.addToCrew(await newPerson('Emre'));
  const acknowledged = { expenses: [], purchases: [], scans: [], reports: [] };
  const production = { owner, member, shop, projectId: project.projectId, ...acknowledged };
  await buy(production);
  return production;
}

/** Does every deed over and over, side by side, and resolves once the last ones after `signal` are done. */
export const keepBusy = (production, signal) =>
  Promise.all(
    [spend, buy, scan, report].map(async (deed) => {
      for (; !signal.aborted; await setTimeout(PAUSE_MS)) await deed(production);
    }),
  );
