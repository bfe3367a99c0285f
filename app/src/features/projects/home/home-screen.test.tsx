import { lira } from '@set-defteri/domain/money';
import { newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { screen, userEvent } from '@testing-library/react-native';
import { memoryProduction } from '../../../../test/memory-production';
import { happen, renderApp } from '../../../../test/render-app';

async function openHome(production, as) {
  const app = await renderApp(production, { as, at: { name: 'home', projectId: production.projectId } });
  await screen.findByRole('heading', { name: 'Kısa Film' });
  return app;
}

test.each([
  [7_999_999, 'Bütçe içinde'],
  [8_000_000, 'Sınıra yakın'],
  [10_000_000, 'Sınıra yakın'],
  [10_000_001, 'Bütçe aşıldı'],
])('%i kuruş of a budget of 100.000 reads "%s"', async (amount, status) => {
  const production = memoryProduction();
  production.member.spends({ amount });
  await openHome(production, production.owner);
  expect(screen.getByText(status)).toBeVisible();
});

test('with no budget there is no meter and no warning', async () => {
  const production = memoryProduction();
  production.owner.does({ type: 'project.update', settings: settings({ totalBudget: 0 }) });
  production.member.spends();
  await openHome(production, production.owner);
  expect(screen.getByText('Bütçesiz')).toBeVisible();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('the week starts on Monday, and its figure opens the expenses behind it', async () => {
  const production = memoryProduction();
  for (const date of ['2026-05-10', '2026-05-11', '2026-05-15']) production.member.spends({ date, amount: lira(100) });
  const { navigator } = await openHome(production, production.owner);
  expect(screen.getByTestId('spent-today')).toHaveTextContent('₺100,00');
  expect(screen.getByTestId('spent-this-week')).toHaveTextContent('₺200,00');
  expect(screen.getByText('3 harcama onay bekliyor')).toBeVisible();
  await userEvent.press(screen.getByText('Bu hafta'));
  expect(navigator.current()).toMatchObject({ name: 'expenses', from: '2026-05-11', to: '2026-05-17' });
});

test.each([
  [1500, 'cash-held', '₺3.500,00'],
  [8000, 'cash-owed', '₺3.000,00'],
])('a member who spent %i of an advance of 5.000 sees only %s: %s', async (spent, figure, amount) => {
  const production = memoryProduction();
  const { owner, member } = production;
  const advanceId = newId();
  owner.does({ type: 'advance.give', advanceId, toMembershipId: member.id, amount: lira(5000), reason: '' });
  member.spends({ amount: lira(spent), paidFrom: 'advance', advanceId });
  await openHome(production, member);
  expect(screen.getByTestId(figure)).toHaveTextContent(amount);
  expect(screen.getAllByTestId(/^cash-/)).toHaveLength(1);
  expect(screen.getByText('1 avans teyidinizi bekliyor')).toBeVisible();
  expect(screen.queryByText(/harcama onay bekliyor/)).toBeNull();
});

test('the badge counts what waits offline, and clears on reconnecting', async () => {
  const production = memoryProduction();
  const { device, services } = await openHome(production, production.member);
  const spend = () => services.workspace().run(production.projectId, newExpense(production.member.id));
  await happen(() => device.online.set(false));
  await happen(spend);
  await happen(spend);
  expect(screen.getByTestId('sync-badge')).toHaveTextContent('Bekleyen 2');
  await happen(() => device.online.set(true));
  expect(screen.getByTestId('sync-badge')).toHaveTextContent('Eşitlendi');
});
