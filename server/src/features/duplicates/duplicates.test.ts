import { checkDuplicates } from '@set-defteri/domain/duplicates';
import { lira } from '@set-defteri/domain/money';
import { newId, NOW } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';
import { GUESSES_A_DAY } from './guesses';

let time = NOW;
const server = await startTestServer({ now: () => time });
const receipt = { hash: 'a'.repeat(64), mediaType: 'image/jpeg' };
const ask = (person, ...papers) =>
  person.call(checkDuplicates, { params: { projectId: person.projectId }, body: { papers } });

test("a member learns that, and how surely, a teammate's expense is the same, and nothing else of it", async () => {
  const { owner, member } = await production(server);
  const numbered = { sellerTaxId: '4789650926', documentNumber: '42' };
  const ettn = newId();
  const { date } = await owner.spends(lira(120), { ...numbered, merchant: 'Büfe', receipt, ettn: ettn.toUpperCase() });
  const papers = [
    { receipt },
    { ettn },
    { sellerTaxId: '478 965 0926', documentNumber: '0042', date },
    { merchant: 'BUFE', date, amount: lira(120) },
    { merchant: 'Büfe', date, amount: lira(120), documentNumber: '43' },
  ].map((paper) => ({ id: newId(), ...paper }));
  const [file, invoice, number, purchase] = papers.map(({ id }) => id);

  expect((await ask(member, ...papers)).body).toEqual({
    matches: { [file]: 'certain', [invoice]: 'certain', [number]: 'certain', [purchase]: 'likely' },
  });
});

test("an expense is no duplicate of itself, of a rejected one or of another project's", async () => {
  const { owner, member } = await production(server);
  await (await production(server)).owner.spends(lira(120), { receipt });
  await owner.rejects(await owner.spends(lira(120), { receipt }));
  const own = await member.spends(lira(120), { receipt });

  expect((await ask(member, own)).body).toEqual({ matches: {} });
});

test("a member cannot find a teammate's amount by trying, in one request or in many at once", async () => {
  const { owner, member } = await production(server);
  const { date } = await owner.spends(lira(GUESSES_A_DAY), { merchant: 'Büfe' });
  await owner.spends(lira(GUESSES_A_DAY + 1), { merchant: 'Büfe', receipt });
  const guess = (whole) => ({ id: newId(), merchant: 'Büfe', date, amount: lira(whole) });
  const guesses = Array.from({ length: 2 * GUESSES_A_DAY }, (_, index) => guess(index + 1));
  const [last, tooMany] = guesses.slice(GUESSES_A_DAY - 1);
  const matched = async (person, ...papers) => Object.keys((await ask(person, ...papers)).body.matches);

  expect(await matched(owner, ...guesses)).toEqual([last.id, tooMany.id]);
  expect(await matched(member, ...guesses)).toEqual([last.id]);
  expect(await matched(member, tooMany, last)).toEqual([last.id]);
  expect(await matched(member, { ...tooMany, receipt })).toEqual([tooMany.id]);

  time += 86_400_000;
  const halves = [guesses.slice(0, GUESSES_A_DAY), guesses.slice(GUESSES_A_DAY)];
  expect((await Promise.all(halves.map((half) => matched(member, ...half)))).flat()).toHaveLength(1);

  time += 86_400_000;
  expect(await matched(member, tooMany)).toEqual([tooMany.id]);
});

test('a date that the database has no place for is refused', async () => {
  const { member } = await production(server);
  const { body } = await ask(member, { id: newId(), date: '0000-05-15' });
  expect(body).toEqual({ code: 'request_invalid', fields: { 'papers.0.date': 'date_unreadable' } });
});

test('someone outside the project learns nothing', async () => {
  const { owner, person } = await production(server);
  await owner.spends(lira(120), { receipt });

  expect((await ask(await person('Kaan'), { id: newId(), receipt })).status).toBe(404);
});
