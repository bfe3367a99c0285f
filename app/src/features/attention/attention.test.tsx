import { lira } from '@set-defteri/domain/money';
import { newExpense, newId } from '@set-defteri/domain/test/production';
import { screen, within } from '@testing-library/react-native';
import { choose, press } from '../../../test/gestures';
import { photoFile } from '../../../test/memory-disk';
import { memoryProduction } from '../../../test/memory-production';
import { happen, renderApp } from '../../../test/render-app';

const PHOTO = Buffer.from('receipt');
const saved = (production) => [...production.books().expenses.values()];

/** The member enters an expense with a photo offline, and connects after the owner has done `meanwhile`. */
async function refused(production, meanwhile, fields) {
  const phone = await production.phoneOf(production.member);
  await phone.connect(false);
  const { receipt } = await phone.app.workspace().keepPhoto(photoFile(PHOTO));
  await phone.run(newExpense(production.member.id, { merchant: 'Kadıköy Büfe', receipt, ...fields }));
  production.owner.does(meanwhile);
  await phone.connect();
  return renderApp(production, { device: phone.device, at: { name: 'attention' } });
}

test('an expense whose advance was cancelled is corrected and resent with its photo', async () => {
  const production = memoryProduction();
  const { owner, member } = production;
  const advanceId = newId();
  owner.does({ type: 'advance.give', advanceId, toMembershipId: member.id, amount: lira(500), reason: '' });
  await refused(
    production,
    { type: 'advance.cancel', advanceId, reason: 'Yanlış' },
    { paidFrom: 'advance', advanceId },
  );

  expect(await screen.findByText(/Bu avanstan artık harcanamaz/)).toBeVisible();
  await press('Düzelt ve gönder');
  await press('Ödeme: Seçin');
  await choose(/Cepten/);
  await press('Kaydet');
  expect(screen.getByText('Gönderilemeyen kayıt yok')).toBeVisible();
  expect(saved(production)).toMatchObject([{ merchant: 'Kadıköy Büfe', paidFrom: 'pocket' }]);
  expect([...production.server.files.values()]).toEqual([PHOTO]);
});

test('someone who was removed still sees their entry, and resends it once they are back', async () => {
  const production = memoryProduction();
  await refused(production, { type: 'crew.remove', membershipId: production.member.id });
  await press(/Girdiğiniz bilgiler/);
  expect(await screen.findByLabelText('Fişin görüntüsü')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Düzelt ve gönder' })).toBeNull();
  // Its project's currency has left the device too.
  expect(screen.queryAllByText(/₺/)).toEqual([]);

  production.invite(production.member);
  await happen(() => production.clock.pass(5000));
  await press('Yeniden gönder');
  expect(saved(production)).toMatchObject([{ merchant: 'Kadıköy Büfe' }]);
});

test('an entry is discarded only after a question', async () => {
  const { services } = await refused(memoryProduction(), { type: 'project.archive', archived: true });
  await press('Sil');
  expect(services.state.getState().attention).toHaveLength(1);
  await press('Sil', 'button', within(screen.getAllByLabelText('Bu kayıt silinsin mi?')[0]));
  expect(services.state.getState().attention).toEqual([]);
});
