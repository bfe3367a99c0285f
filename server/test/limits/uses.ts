// Each use takes a production and a size, and prepares. It answers with the work, which gives `done` or a refusal's code.
import { hash } from 'node:crypto';
import { downloadReceipt, mediaTypeOf, uploadReceipt } from '@set-defteri/domain/receipts';
import { confirmMapping } from '@set-defteri/domain/reports';
import { getScanResults, uploadScan } from '@set-defteri/domain/scans';
import { sync } from '@set-defteri/domain/sync';
import { newExpense, newId } from '@set-defteri/domain/test/production';
import { expect } from 'vitest';
import { copyExpense } from '../copy-expense';

export const DONE = 'done';

const times = (length, make) => Array.from({ length }, make);

export const attaching =
  (fileOf) =>
  async ({ owner, call }, size) => {
    const body = await fileOf(size);
    const receipt = { hash: hash('sha256', body), mediaType: mediaTypeOf(body) };
    const params = { expenseId: (await owner.spends(100, { receipt })).id, hash: receipt.hash };
    return async () => {
      const sent = await call(uploadReceipt, params, { body });
      const shown = await call(downloadReceipt, params, { query: { as: 'picture' } });
      return sent.body.code ?? shown.body.code ?? DONE;
    };
  };

export const scanning =
  (fileOf) =>
  async ({ server, call }, size) => {
    const body = await fileOf(size);
    const params = { hash: hash('sha256', body) };
    return async () => {
      await call(uploadScan, params, { body });
      await server.workers.drain();
      const { results } = (await call(getScanResults, {}, { body: { hashes: [params.hash] } })).body;
      const { reading, problem } = results[params.hash];
      if (reading) expect(reading.amount).toBe(132_000);
      return reading ? DONE : problem;
    };
  };

async function report({ server, order, listed }, templateId, lines) {
  const { code } = (await order({ templateId })).body;
  if (code) return code;
  await server.workers.drain();
  expect(await listed()).toMatchObject([{ state: 'ready', tally: { lines, total: lines * 100 } }]);
  return DONE;
}

export const reportingOn = (formOf) => async (crew, size) => {
  const form = formOf(size);
  await Promise.all([crew.member.spends(100), crew.grant(1)]);
  return async () => {
    const { code, id: templateId, mapping } = (await crew.upload(form)).body;
    if (code) return code;
    await crew.call(confirmMapping, { templateId }, { body: mapping });
    return report(crew, templateId, 1);
  };
};

export const reportingLines =
  ({ onForm }) =>
  async (crew, lines) => {
    await copyExpense(crew.server, await crew.member.spends(100, { merchant: 'Kadıköy Büfe' }), lines - 1);
    await crew.grant(1);
    const templateId = onForm ? await crew.confirmedForm() : null;
    return () => report(crew, templateId, lines);
  };

const sending = (person, intents) => async () => {
  const commands = intents.map((intent) => person.command(intent));
  const { body } = await person.call(sync, {
    body: { deviceTime: Date.now(), commands, cursors: {}, inboxCursor: null },
  });
  return body.code ?? body.results.find(({ refusal }) => refusal)?.refusal ?? DONE;
};

/** In the characters that take the most bytes. */
const LONGEST_TEXTS = Object.fromEntries(
  Object.entries({ merchant: 120, note: 500, documentNumber: 40 }).map(([field, length]) => [
    field,
    '₺'.repeat(length),
  ]),
);

export const syncing = ({ member }, count) =>
  sending(
    member,
    times(count, () => newExpense(member.id, LONGEST_TEXTS)),
  );

export const spending = ({ member }, amount) => sending(member, [newExpense(member.id, { amount })]);

/** A new device pulls the whole project. It has 300 people for each 50,000 expenses. */
export async function pulling({ server, owner, member }, expenses) {
  const people = Math.ceil((expenses * 300) / 50_000);
  await sending(
    owner,
    times(people - 2, (_, index) => ({ type: 'crew.add', membershipId: newId(), name: `Kişi ${index}` })),
  )();
  await copyExpense(server, await member.spends(100), expenses - 2);
  await member.spends(100);
  return async () => {
    const books = await owner.pulls();
    expect([books.memberships.size, books.expenses.size]).toEqual([people, expenses]);
    return DONE;
  };
}
