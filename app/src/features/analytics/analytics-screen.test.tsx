import { lira } from '@set-defteri/domain/money';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../../test/gestures';
import { memoryProduction } from '../../../test/memory-production';
import { happen, renderApp } from '../../../test/render-app';

test("on a phone, a finger picks a day on the line, and its figure opens that day's expenses", async () => {
  const production = memoryProduction();
  const { owner, member, projectId } = production;
  member.spends({ amount: lira(500), date: '2026-04-18' });
  member.spends({ amount: lira(80), date: '2026-04-18', kind: 'refund' });
  const { navigator } = await renderApp(production, { as: owner, at: { name: 'analytics', projectId } });

  const plots = await screen.findAllByTestId('plot');
  await happen(() => plots.forEach((plot) => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } })));
  await happen(() => fireEvent(plots[0], 'responderMove', { nativeEvent: { locationX: 25 } }));
  expect(screen.getByRole('button', { name: '18 Nis · 2 harcama' })).toHaveTextContent(/₺420,00/);
  await press('18 Nis · 2 harcama');
  expect(navigator.current()).toMatchObject({ name: 'expenses', from: '2026-04-18', to: '2026-04-18' });
});
