import { listReports, listTemplates, orderReport } from '@set-defteri/domain/reports';
import { sync } from '@set-defteri/domain/sync';
import { newExpense } from '@set-defteri/domain/test/production';
import { screen, within } from '@testing-library/react-native';
import { press } from '../../../test/gestures';
import { memoryProduction } from '../../../test/memory-production';
import { losingReplies, refusal, working } from '../../../test/memory-server';
import { happen, renderApp } from '../../../test/render-app';

async function openReports(outcome = { state: 'queued' }, ports = {}) {
  const set = memoryProduction();
  const { server, owner, projectId } = set;
  const reports = new Map();
  owner.spends();
  server.account.credits = 3;
  server.serve(listTemplates, () => []);
  server.serve(listReports, () => [...reports.values()]);
  server.serve(orderReport, ({ body: { orderId: id, scope } }) =>
    reports.set(id, { id, scope, createdAt: 0, ...outcome }).get(id),
  );
  const app = await renderApp(set, { as: owner, at: { name: 'reports', projectId }, ports });
  await screen.findByText('Rapor oluştur');
  return { ...set, ...app, reports };
}

test('an order whose reply was lost goes out again as the same order', async () => {
  const { server, reports } = await openReports();

  server.network = losingReplies;
  await press('Rapor oluştur');
  expect(reports.size).toBe(1);
  server.network = working;
  await press('Rapor oluştur');

  expect(reports.size).toBe(1);
  expect(screen.getByText('Rapor hazırlanıyor')).toBeOnTheScreen();
});

test('entries that are still on the device are asked about first', async () => {
  const { server, services, owner, projectId, reports } = await openReports();
  server.serve(sync, () => refusal(503, 'server_error'));
  await happen(() => services.workspace().run(projectId, newExpense(owner.id)));
  expect(screen.getByText('Bu cihazdaki 1 kayıt henüz gönderilmedi')).toBeOnTheScreen();

  await press('Rapor oluştur');
  expect(reports.size).toBe(0);
  await press('Yine de oluştur');
  expect(reports.size).toBe(1);
});

test('credits that another device has just used lead to the store too', async () => {
  const { server } = await openReports();
  server.serve(orderReport, () => refusal(402, 'no_credits'));
  await press('Rapor oluştur');
  expect(screen.getByRole('button', { name: 'Kredi al' })).toBeOnTheScreen();
});

test('a failed report says why, and that it cost nothing', async () => {
  await openReports({ state: 'failed', failure: 'total_mismatch' });
  await press('Rapor oluştur');
  expect(screen.getByTestId('ordered-report')).toHaveTextContent(/kredi kullanılmadı.*toplamı harcamaları tutmadı/);
});

test('Share hands the workbook to the share sheet', async () => {
  const transfers = { clear: async () => {}, share: jest.fn(async () => ({ status: 200, body: '' })) };
  await openReports({ state: 'ready', tally: { lines: 1, receipts: 0, total: 12_000 } }, { transfers });
  await press('Rapor oluştur');

  await press('Paylaş', 'button', within(screen.getByTestId('past-report')));

  const [[file, request]] = transfers.share.mock.calls;
  expect([file.name, request.url]).toEqual([expect.stringMatching(/\.xlsx$/), expect.stringMatching(/\/workbook$/)]);
});
