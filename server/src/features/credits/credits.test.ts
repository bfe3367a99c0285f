import { randomUUID } from 'node:crypto';
import { getCredits } from '@set-defteri/domain/credits';
import { expect, test } from 'vitest';
import { addCredits, creditBalance, spendCredit } from '.';
import { startTestServer } from '../../../test/test-server';

const { db, signUp } = await startTestServer();

async function ownerWith(change) {
  const owner = await signUp();
  await addCredits(db, { userId: owner.user.id, change, reason: 'gift', subjectId: null, createdAt: 1 });
  return owner;
}
const spend = ({ user }, reportId = randomUUID()) =>
  db.transaction().execute((tx) => spendCredit(tx, user.id, reportId, 2));

test('of many devices that spend the last credit at once, one succeeds', async () => {
  const owner = await ownerWith(1);
  const paid = await Promise.all(Array.from({ length: 6 }, () => spend(owner)));

  expect(paid.filter(Boolean)).toHaveLength(1);
  expect((await owner.call(getCredits)).body).toEqual({
    balance: 0,
    entries: [
      { change: -1, reason: 'report', createdAt: 2 },
      { change: 1, reason: 'gift', createdAt: 1 },
    ],
  });
});

test('a report is paid for once', async () => {
  const owner = await ownerWith(5);
  const reportId = randomUUID();
  expect(await Promise.all([spend(owner, reportId), spend(owner, reportId)])).toEqual([true, true]);
  expect(await creditBalance(db, owner.user.id)).toBe(4);
});

test("a new account has no credits, and sees nobody else's", async () => {
  const newcomer = await signUp();
  expect(await spend(newcomer)).toBe(false);
  expect((await newcomer.call(getCredits)).body).toEqual({ balance: 0, entries: [] });
});
