import { resave } from '@set-defteri/domain/expenses';
import { lira } from '@set-defteri/domain/money';
import { screen } from '@testing-library/react-native';
import { choose, fill, press } from '../../../../test/gestures';
import { memoryProduction } from '../../../../test/memory-production';
import { happen, renderApp } from '../../../../test/render-app';

const total = () => screen.getByLabelText('Toplam');
const statuses = (production) => [...production.books().expenses.values()].map(({ status }) => status);

async function openList(production, as = production.owner) {
  const app = await renderApp(production, { as, at: { name: 'expenses', projectId: production.projectId } });
  await screen.findByLabelText('Toplam');
  return app;
}

test('the total is the sum of its rows, less refunds and without drafts', async () => {
  const production = memoryProduction();
  const { member } = production;
  for (const kind of ['purchase', 'purchase', 'purchase', 'purchase', 'refund']) member.spends({ amount: 1005, kind });
  member.does({ ...resave(member.spends()), asDraft: true });
  await openList(production, member);
  expect(total()).toHaveTextContent(/6 harcama.*1 tanesi toplama girmiyor.*₺30,15.*KDV ₺5,04/);
  expect(screen.queryByRole('button', { name: /Harcayan|Toplu onayla/ })).toBeNull();
});

test('search and filters narrow the total, and live in the address', async () => {
  const production = memoryProduction();
  const { owner, member } = production;
  member.spends({ amount: lira(1), merchant: 'Işık Elektrik', date: '2026-05-04' });
  member.spends({ amount: lira(20), merchant: 'ışık büfe' });
  owner.spends({ amount: lira(300), merchant: 'IŞIK TAKSİ' });
  owner.spends({ amount: lira(4000), merchant: 'Moda Büfe' });
  const { navigator } = await openList(production);

  await fill(/belge no ara/, 'isik');
  expect(total()).toHaveTextContent(/₺321,00/);
  await press('Harcayan: Herkes');
  await choose('Emre');
  expect(total()).toHaveTextContent(/₺21,00/);
  await press('Tarih: Tüm tarihler');
  await fill('İlk gün', '9/5/26');
  await fill('Son gün', '1 Mayıs 2026');
  await press('Uygula');
  expect(total()).toHaveTextContent(/₺1,00/);
  expect(navigator.current()).toMatchObject({ search: 'isik', membershipId: member.id, from: '2026-05-01' });

  await press('Durum: Tüm durumlar');
  await choose('Reddedildi');
  await press('Tümünü göster');
  expect(total()).toHaveTextContent(/₺4.321,00/);
});

test('approving many leaves out one that changed unseen, says so, and can be undone', async () => {
  const production = memoryProduction();
  const [first] = [1, 2, 3].map(() => production.member.spends());
  await openList(production);
  await press('Toplu onayla');
  await press('Onay bekleyenlerin tümünü seç', 'checkbox');
  production.member.does(resave({ ...first, note: 'Gece' }));
  await press('Seçilenleri onayla');

  expect(screen.getByText(/^2 harcama onaylandı. 1 tanesi onaylanamadı. .* değişti/)).toBeVisible();
  expect(statuses(production)).toEqual(['submitted', 'approved', 'approved']);
  await press('Geri al');
  expect(statuses(production)).toEqual(['submitted', 'submitted', 'submitted']);
});

test('a tick falls off an expense that is edited after it was ticked', async () => {
  const production = memoryProduction();
  const [first] = [1, 2].map(() => production.member.spends());
  await openList(production);
  await press('Toplu onayla');
  await press('Onay bekleyenlerin tümünü seç', 'checkbox');
  production.member.does(resave({ ...first, note: 'Gece' }));
  await happen(() => production.clock.pass(5000));
  expect(screen.getByText('1 harcama seçildi')).toBeVisible();
});
