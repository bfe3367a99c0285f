import { lira } from '@set-defteri/domain/money';
import { userEvent } from '@testing-library/react-native';
import { press } from './gestures';
import { memoryNotifications, serveInbox } from './memory-notifications';
import { memoryProduction } from './memory-production';
import { startOnPhone, topScreen } from './phone-navigation';
import { happen, prepareApp } from './render-app';

const tap = (name, role = 'button') => press(name, role, topScreen());
const type = async (label, text) => userEvent.paste(await topScreen().findByLabelText(label), text);

test("on the phone's navigation, a member signs in, saves an expense, and taps the news of its rejection", async () => {
  const production = memoryProduction();
  const { owner, member, books, clock } = production;
  const inbox = serveInbox(production);
  const notifications = memoryNotifications();
  await startOnPhone((navigator) => prepareApp(navigator, production, { ports: { notifications } }));

  await type('E-posta', member.user.email);
  await type('Şifre', 'motor-kayit-7');
  await tap('Giriş yap');
  await tap(/Kısa Film/, 'link');

  await tap('Harcama ekle');
  await type('Tutar', '1.200');
  await tap('Yemek', 'radio');
  await tap('Kaydet');
  await topScreen().findByText('Onay bekliyor');
  const [{ id, revision, amount }] = books().expenses.values();
  expect(amount).toBe(lira(1200));

  owner.does({ type: 'expense.reject', expenseId: id, revision, reason: 'Fişi eksik' });
  inbox.add('expense_rejected', { subjectId: id });
  await happen(() => clock.pass(5000));
  expect(notifications.shown).toMatchObject([{ body: 'Selin bir harcamanızı reddetti.' }]);
  expect(topScreen().queryByText(/Fişi eksik/)).toBeNull();

  await happen(() => notifications.tap(notifications.shown[0]));
  expect(await topScreen().findByText(/Fişi eksik/)).toBeTruthy();
});
