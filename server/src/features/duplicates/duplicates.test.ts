import { checkDuplicates } from '@set-defteri/domain/duplicates';
import { lira } from '@set-defteri/domain/money';
import { newId } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { production } from '../../../test/production';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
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
    { ...numbered, date },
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

test('someone outside the project learns nothing', async () => {
  const { owner, person } = await production(server);
  await owner.spends(lira(120), { receipt });

  expect((await ask(await person('Kaan'), { id: newId(), receipt })).status).toBe(404);
});
