import { lira } from '@set-defteri/domain/money';
import { handOver, newId } from '@set-defteri/domain/test/production';
import { screen } from '@testing-library/react-native';
import { choose, fill, press } from '../../../test/gestures';
import { memoryProduction } from '../../../test/memory-production';
import { renderApp } from '../../../test/render-app';

function give({ owner }, toMembershipId, amount) {
  const advanceId = newId();
  owner.does({ type: 'advance.give', advanceId, toMembershipId, amount, reason: '' });
  return advanceId;
}

test('New Advance asks who it is for, and keeps the amount meanwhile', async () => {
  const production = memoryProduction();
  const { projectId, owner, member, books } = production;
  await renderApp(production, { as: owner, at: { name: 'newAdvance', projectId, kind: 'give' } });

  await fill('Tutar', '1.250,5');
  await press('Avansı gönder');
  expect(screen.getByText('Birini seçin.')).toBeOnTheScreen();
  await press('Kime: Seçin');
  await choose('Emre');
  await press('Avansı gönder');
  expect([...books().advances.values()]).toMatchObject([{ toMembershipId: member.id, amount: 125_050, state: 'sent' }]);
});

test('an owner confirms an advance for crew without an account, and hands part of it on for them', async () => {
  const production = memoryProduction();
  const { projectId, owner, member, books } = production;
  const membershipId = newId();
  owner.does({ type: 'crew.add', membershipId, name: 'Hasan Çelik' });
  const advanceId = give(production, membershipId, lira(500));
  await renderApp(production, { as: owner, at: { name: 'advance', projectId, advanceId } });

  await press('Teslim aldı');
  expect(books().advances.get(advanceId).state).toBe('received');

  await press('Avans aktar');
  await screen.findByText('Hasan Çelik adına');
  await fill('Tutar', '200');
  await press('Kime: Seçin');
  await choose('Emre');
  await press('Aktar');
  const handed = { fromMembershipId: membershipId, toMembershipId: member.id, sourceAdvanceId: advanceId };
  expect([...books().advances.values()]).toMatchObject([{}, { ...handed, amount: lira(200) }]);
});

test('a closing warns of cash that has been handed over and not yet confirmed', async () => {
  const production = memoryProduction();
  const { projectId, owner, member } = production;
  member.does(handOver(member.id, owner.id, lira(200), give(production, member.id, lira(500))));
  await renderApp(production, { as: owner, at: { name: 'closing', projectId, membershipId: member.id } });

  expect(await screen.findByText('Giden aktarım: Selin')).toBeOnTheScreen();
  expect(screen.getByText(/₺200,00 teyit bekliyor/)).toBeOnTheScreen();
});

test('a member who has overspent reads what they are owed, with no minus sign', async () => {
  const production = memoryProduction();
  const { projectId, member } = production;
  member.spends({ amount: lira(15_000), paidFrom: 'advance', advanceId: give(production, member.id, lira(12_000)) });
  await renderApp(production, { as: member, at: { name: 'advances', projectId } });

  expect(await screen.findByTestId('received-balance')).toHaveTextContent('₺3.000,00');
  expect(screen.getByText('SİZE ÖDENECEK')).toBeOnTheScreen();
});

test("a giver is not told what remains of a hand-over, since they cannot see the teammate's spending", async () => {
  const production = memoryProduction();
  const { projectId, owner, member } = production;
  const intent = handOver(member.id, owner.id, lira(200), give(production, member.id, lira(500)));
  const { advanceId } = intent;
  member.does(intent);
  owner.does({ type: 'advance.receive', advanceId });
  await renderApp(production, { as: member, at: { name: 'advance', projectId, advanceId } });

  expect(await screen.findByText('Teslim alındı')).toBeOnTheScreen();
  expect(screen.queryByTestId('advance-left')).toBeNull();
});
