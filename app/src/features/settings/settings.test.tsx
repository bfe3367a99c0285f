import { finishDriveConnection, getDriveStatus, startDriveConnection } from '@set-defteri/domain/drive';
import { getServices } from '@set-defteri/domain/services';
import { newExpense } from '@set-defteri/domain/test/production';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { memoryProduction } from '../../../test/memory-production';
import { refusal } from '../../../test/memory-server';
import { happen, renderApp } from '../../../test/render-app';

const press = (name) => happen(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
const bodiesOf = ({ calls }, endpoint) => calls.filter((call) => call.endpoint === endpoint).map(({ body }) => body);

async function openSettings({ driveState, push = [], ports } = {}) {
  const production = memoryProduction();
  production.server.serve(getServices, () => ({ drive: driveState !== undefined, stores: [], push }));
  production.server.serve(getDriveStatus, () => ({ state: driveState, account: null, folders: [] }));
  const app = await renderApp(production, { as: production.member, at: { name: 'settings' }, ports });
  return { ...production, app };
}

test('signing out tells of unsent work first, and that work is sent when the person returns', async () => {
  const { app, member, projectId, books } = await openSettings();
  await happen(() => app.device.online.set(false));
  const spend = () => app.services.workspace().run(projectId, newExpense(member.id));
  await happen(() => spend().then(spend));

  await press('Çıkış yap');
  expect(screen.getByText('2 kayıt henüz gönderilmedi')).toBeVisible();
  await press('Çıkış yap');
  await screen.findByRole('button', { name: 'Giriş yap' });
  expect(screen.queryByText(/Oturumunuz sona erdi/)).toBeNull();

  await happen(() => app.device.online.set(true));
  expect(books().expenses.size).toBe(0);
  fireEvent.changeText(screen.getByLabelText('E-posta'), member.user.email);
  fireEvent.changeText(screen.getByLabelText('Şifre'), 'any password');
  await press('Giriş yap');
  expect(books().expenses.size).toBe(2);
});

test('a sheet asks before losing typed text, and on iOS without a second modal', async () => {
  await openSettings();
  await press('Adı değiştir');
  await happen(() => fireEvent.changeText(screen.getByLabelText('Ad soyad'), 'Emre Kaya'));
  await press('Kapat');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('Kaydetmeden çık');
  expect(screen.queryByLabelText('Ad soyad')).toBeNull();
});

test('Drive shows as off on a server that has none', async () => {
  await openSettings();
  expect(await screen.findByText(/Drive yedeği kurulu değil/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /bağlan/ })).toBeNull();
});

test.each([
  ['fcm', true],
  ['apns', false],
])('an iPhone whose server pushes only by %s is told that a closed app hears nothing: %s', async (service, told) => {
  const never = () => () => {};
  const notifications = { permission: async () => 'granted', watchTaps: never, watchPushAddress: never };
  await openSettings({ push: [service], ports: { notifications } });
  await screen.findByText(/Drive yedeği kurulu değil/);
  expect(screen.queryByText(/Yalnızca uygulama açıkken/) !== null).toBe(told);
});

test('a full Drive says that the receipts are safe', async () => {
  await openSettings({ driveState: 'full' });
  expect(await screen.findByText(/yer kalmadı. Fişler Set Defteri’nde duruyor/)).toBeVisible();
});

test('a phone goes to Google and back, and says what to do where the Drive box was left unticked', async () => {
  const links = { open: jest.fn(), watchIncoming: jest.fn() };
  const { server } = await openSettings({ driveState: 'disconnected', ports: { links } });
  server.serve(startDriveConnection, ({ body }) => ({ url: `https://google.test/?from=${body.from}` }));
  server.serve(finishDriveConnection, () => refusal(403, 'drive_denied'));

  await press('Google Drive’a bağlan');
  expect(links.open).toHaveBeenCalledWith('https://google.test/?from=phone');
  await happen(() => links.watchIncoming.mock.calls[0][0]('/settings?drive=handle-1'));
  expect(await screen.findByText(/Drive kutusunu işaretleyin/)).toBeVisible();
  expect(bodiesOf(server, finishDriveConnection)).toEqual([{ handle: 'handle-1' }]);
});

test('a slow answer from before Drive was connected does not show it as disconnected', async () => {
  const production = memoryProduction();
  const { server, clock } = production;
  let state = 'disconnected';
  server.serve(getServices, () => ({ drive: true, stores: [], push: [] }));
  server.serve(getDriveStatus, async () => {
    const status = { state, account: null, folders: [] };
    await new Promise((resolve) => clock.after(2000, resolve));
    return status;
  });
  server.serve(finishDriveConnection, async () => {
    await new Promise((resolve) => clock.after(1000, resolve));
    state = 'connected';
  });
  await renderApp(production, { as: production.member, at: { name: 'settings', drive: 'handle-1' } });
  await screen.findByText('Google Drive');
  await happen(() => clock.pass(4000));
  expect(await screen.findByRole('button', { name: 'Bağlantıyı kes' })).toBeVisible();
});
