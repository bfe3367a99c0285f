import { expect, test } from 'vitest';
import { Addresses, rosterOf, rosterTotals, searchRoster } from '.';
import { from, newId, production } from '../../test/production';
import { lira } from '../money';

const names = (roster) => roster.map(({ name }) => name);

test('spending covers the whole project, and the balances only what no closing covers', () => {
  const { books, owner, member, join } = production();
  owner.approves(member.spends(lira(3000), from(owner.gives(member, lira(5000)))));
  owner.closes(member, { cashReturned: lira(500) });
  member.spends(lira(200));
  owner.rejects(member.spends(lira(999)));
  join('Can').spends(lira(700));

  const roster = rosterOf(books);
  expect(roster).toMatchObject([
    { name: 'Can', spent: lira(700), advanceBalance: 0, toSettle: lira(-700) },
    { name: 'Emre', spent: lira(3200), advanceBalance: lira(1500), toSettle: lira(1300) },
    { name: 'Selin', spent: 0, advanceBalance: 0, toSettle: 0 },
  ]);
  expect(rosterTotals(roster)).toEqual({ count: 3, spent: lira(3900), dueFromCrew: lira(1300), owedToCrew: lira(700) });
});

test('someone who was removed goes to the end, and a withdrawn invitation goes altogether', () => {
  const { books, owner, member } = production();
  owner.does({ type: 'crew.add', membershipId: newId(), name: 'Şoför Işık' });
  owner.does({ type: 'crew.remove', membershipId: member.id });
  const mistyped = owner.does({ type: 'invitation.send', membershipId: newId(), email: 'ayse@exmple.com' });
  expect(rosterOf(books).map(({ standing }) => standing)).toEqual(['invited', 'active', 'by_name', 'removed']);

  owner.does({ type: 'invitation.withdraw', membershipId: mistyped.id });
  expect(names(rosterOf(books))).toEqual(['Selin', 'Şoför Işık', 'Emre']);
  expect(names(searchRoster(rosterOf(books), { search: ' isik SOFOR' }))).toEqual(['Şoför Işık']);
  expect(names(searchRoster(rosterOf(books), { search: '@example', standing: 'removed' }))).toEqual(['Emre']);
});

test.each([
  'efe@example.com, ipek@example.com',
  ' EFE@example.com;İPEK@example.com; ',
  'efe@example.com\r\n\r\nipek@example.com\r\nefe@example.com',
  'efe@example.com\tipek@example.com',
  '"Yalçın, Efe" <efe@example.com>, İpek Su <ipek@example.com>',
])('%j is a list of two addresses', (typed) => {
  expect(Addresses.parse(typed)).toEqual(['efe@example.com', 'ipek@example.com']);
});

test.each(['efe yalcin@example.com', 'efe@example.com, ipek.example.com', 'efe@example,com', ';'])(
  '%j is refused whole',
  (typed) => expect(Addresses.safeParse(typed).error.issues).toMatchObject([{ message: 'email_invalid', path: [] }]),
);
