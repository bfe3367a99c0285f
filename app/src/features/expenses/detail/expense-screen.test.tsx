import { resave } from '@set-defteri/domain/expenses';
import { getHistory } from '@set-defteri/domain/history';
import { lira } from '@set-defteri/domain/money';
import { newExpense, newId, NOW } from '@set-defteri/domain/test/production';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fill, press } from '../../../../test/gestures';
import { photoFile } from '../../../../test/memory-disk';
import { memoryProduction } from '../../../../test/memory-production';
import { happen, renderApp } from '../../../../test/render-app';

const verdict = (type, { id, revision }, reason) => ({ type, expenseId: id, revision, reason });
const stored = (production, { id }) => production.books().expenses.get(id);
const button = (name) => screen.queryByRole('button', { name });

afterEach(() => void jest.useRealTimers());

async function open(production, as, { id }, options) {
  const at = { name: 'expense', projectId: production.projectId, expenseId: id };
  const app = await renderApp(production, { as, at, ...options });
  await screen.findByText('Matrah');
  return app;
}

const stepsAwake = () => waitFor(() => expect(screen.getByTestId('steps')).toHaveStyle({ pointerEvents: 'auto' }));
const takeStep = (name) => stepsAwake().then(() => press(name));

test("a double tap that submits an owner's draft does not approve it too", async () => {
  const production = memoryProduction();
  const draft = production.owner.does({ ...newExpense(production.owner.id), asDraft: true });
  await open(production, production.owner, draft);
  await stepsAwake();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  await happen(() => fireEvent.press(button('Onaya gönder')));
  await happen(() => fireEvent.press(button('Onayla')));
  expect(stored(production, draft).status).toBe('submitted');
});

test('an owner approves, reopens, and rejects with a reason', async () => {
  const production = memoryProduction();
  const expense = production.member.spends();
  await open(production, production.owner, expense);
  await takeStep('Onayla');
  expect(stored(production, expense).status).toBe('approved');
  expect([button('Düzenle'), button('Sil')]).toEqual([null, null]);

  await takeStep('Yeniden aç');
  await takeStep('Reddet');
  await press('Mükerrer');
  await press('Reddet', 'button', within(screen.getAllByLabelText('Harcama neden reddediliyor?')[0]));
  expect(stored(production, expense)).toMatchObject({ status: 'rejected', rejectionReason: 'Mükerrer' });
  await press('Geri al');
  expect(stored(production, expense).status).toBe('submitted');
});

test('approving offline says that it needs a connection', async () => {
  const production = memoryProduction();
  const { device } = await open(production, production.owner, production.member.spends());
  await happen(() => device.online.set(false));
  await takeStep('Onayla');
  expect(screen.getByText(/Bunun için bağlantı gerekiyor/)).toBeVisible();
  expect(screen.getByText('Onay bekliyor')).toBeVisible();
});

test('a member reads why an expense was rejected, corrects it and resubmits', async () => {
  const production = memoryProduction();
  const expense = production.owner.does(verdict('expense.reject', production.member.spends(), 'Tutar yanlış'));
  await open(production, production.member, expense);
  expect(screen.getByText('Tutar yanlış')).toBeVisible();
  await takeStep('Düzelt ve gönder');
  await fill('Tutar', '210');
  await press('Kaydet');
  expect(stored(production, expense)).toMatchObject({ status: 'submitted', amount: lira(210) });
  expect(button('Onayla')).toBeNull();
});

test('a member takes an expense back to draft, submits it, deletes it and undoes that', async () => {
  const production = memoryProduction();
  const expense = production.member.spends();
  await open(production, production.member, expense);
  await takeStep('Taslağa al');
  expect(stored(production, expense).status).toBe('draft');
  await takeStep('Onaya gönder');
  await press('Sil');
  expect(stored(production, expense).deleted).toBe(true);
  await screen.findByText('Henüz harcama yok');
  await press('Geri al');
  expect(stored(production, expense)).toMatchObject({ status: 'submitted', deleted: false });
});

test('a receipt that Drive does not have yet says so', async () => {
  const production = memoryProduction();
  const phone = await production.phoneOf(production.member);
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile(Buffer.from('receipt')));
  const intent = newExpense(production.member.id, { receipt });
  await phone.run(intent);
  await open(production, null, { id: intent.expenseId }, { device: phone.device });
  expect(await screen.findByLabelText('Fişin görüntüsü')).toBeOnTheScreen();
  expect(screen.getByText('Drive’a yedeklenmedi')).toBeVisible();
});

test('the history tells who changed what, newest first, and which edit lost', async () => {
  const production = memoryProduction();
  const { owner, member } = production;
  const expense = member.spends({ merchant: 'Büfe' });
  const story = [
    [member, resave(expense), null],
    [owner, resave({ ...expense, merchant: 'Kadıköy Büfe' }), null],
    [owner, verdict('expense.approve', expense), null],
    [member, resave({ ...expense, merchant: 'Kadıköy Büfe', note: 'Gece' }), 'expense_locked'],
  ].map(([{ id }, intent, conflict]) => ({
    id: newId(),
    membershipId: id,
    madeAt: NOW,
    receivedAt: NOW,
    intent,
    conflict,
  }));
  production.server.serve(getHistory, () => story);
  await open(production, member, expense);

  expect((await screen.findAllByText(/^(Emre |Selin |Uygulanmadı)|→/)).map(({ children }) => children[0])).toEqual([
    'Emre düzenledi',
    'Not: yok → Gece',
    'Uygulanmadı: harcama onaylanmıştı.',
    'Selin onayladı',
    'Selin düzenledi',
    'İş yeri: Büfe → Kadıköy Büfe',
    'Emre ekledi',
  ]);
});
