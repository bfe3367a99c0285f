import { ExpenseFields } from '@set-defteri/domain/books';
import { lira } from '@set-defteri/domain/money';
import { vatLine } from '@set-defteri/domain/tax';
import { newId, settings } from '@set-defteri/domain/test/production';
import { fireEvent, screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';
import { choose, fill, press } from '../../../../test/gestures';
import { memoryProduction } from '../../../../test/memory-production';
import { happen, renderApp } from '../../../../test/render-app';
import { ExpenseInputs, useExpenseForm } from '.';

const saved = (production) => [...production.books().expenses.values()];
const input = (label) => screen.getByLabelText(label);

async function openForm(production, { as = production.member, expense, ...options } = {}) {
  const { projectId } = production;
  const at = expense ? { name: 'editExpense', projectId, expenseId: expense.id } : { name: 'newExpense', projectId };
  const app = await renderApp(production, { as, at, ...options });
  await screen.findByLabelText('Tutar');
  return app;
}

async function enter(amount) {
  await fill('Tutar', amount);
  await choose('Yemek');
}

const gives = ({ owner, member }, advanceId = newId()) => {
  owner.does({ type: 'advance.give', advanceId, toMembershipId: member.id, amount: lira(5000), reason: '' });
  return advanceId;
};

test('the amount, a category and Save submit an expense, once however often Save is tapped', async () => {
  const production = memoryProduction();
  await openForm(production);
  await enter('1200');
  expect(input('KDV tutarı')).toHaveDisplayValue('200,00');
  const save = screen.getByRole('button', { name: 'Kaydet' });
  await happen(() => [fireEvent.press(save), fireEvent.press(save)]);

  expect(saved(production)).toMatchObject([
    { amount: lira(1200), vatAmount: lira(200), category: 'meals', paidFrom: 'pocket', status: 'submitted' },
  ]);
});

test('keeping a draft is the second choice', async () => {
  const production = memoryProduction();
  await openForm(production);
  await enter('90');
  await press('Taslak kaydet');
  expect(saved(production)).toMatchObject([{ status: 'draft' }]);
});

test('the amount shows what it understood, however it was typed', async () => {
  await openForm(memoryProduction());
  const shown = [];
  for (const typed of ['3,80', '12,5', '12.50', '1.250,50', '1,250.50', '₺ 1.250']) {
    await fill('Tutar', typed);
    shown.push(input('Tutar').props.value);
  }
  expect(shown).toEqual(['3,80', '12,50', '12,50', '1.250,50', '1.250,50', '1.250,00']);
  await fill('Tutar', '10,11');
  expect(input('KDV tutarı')).toHaveDisplayValue('1,69');
});

test('each mistake is told at its field, and nothing is saved', async () => {
  const production = memoryProduction();
  await openForm(production);
  await fill('Tutar', '10.000.000,01');
  await press('Kaydet');
  expect(screen.getByText(/en çok 10.000.000/)).toBeVisible();
  expect(screen.getByText('Birini seçin.')).toBeVisible();

  await enter('100');
  await fill('KDV tutarı', '101');
  await fill('Tarih', '01.01.2099');
  await press('Kaydet');
  expect(screen.getByText(/KDV, tutardan büyük olamaz/)).toBeVisible();
  expect(screen.getByText(/en geç yarın/)).toBeVisible();
  expect(saved(production)).toEqual([]);
});

test('VAT follows a changed amount', async () => {
  const production = memoryProduction();
  await openForm(production, { expense: production.member.spends({ amount: lira(1200) }) });
  await fill('Tutar', '600');
  await press('Kaydet');
  expect(saved(production)).toMatchObject([{ amount: lira(600), vatAmount: lira(100) }]);
});

test('a typed VAT stays through sync and editing, until the formula is asked for again', async () => {
  const production = memoryProduction();
  const { navigation } = await openForm(production);
  await enter('11.200');
  await fill('KDV tutarı', '1.000');
  await choose('%10');
  await press('Kaydet');

  const [{ id: expenseId }] = saved(production);
  const edit = () => happen(() => navigation.push({ name: 'editExpense', projectId: production.projectId, expenseId }));
  await edit();
  await fill('Tutar', '12.100');
  await press('Kaydet');
  expect(saved(production)).toMatchObject([{ vatLines: [{ rate: 10, amount: lira(12_100), vat: lira(1000) }] }]);

  await edit();
  expect(screen.getByText('Orana göre KDV ₺1.100,00')).toBeVisible();
  await press('Bunu kullan');
  expect(input('KDV tutarı')).toHaveDisplayValue('1.100,00');
});

test('any other rate is taken, and flagged', async () => {
  const production = memoryProduction();
  await openForm(production);
  await enter('108');
  await choose('Diğer', 'KDV oranı');
  await press('Kaydet');
  expect(screen.getByText(/0 ile 100 arasında/)).toBeVisible();
  await fill('Oran (%)', '%8');
  await happen();
  expect(screen.getByText(/incelenmesi için işaretlenir/)).toBeVisible();
  await press('Kaydet');
  expect(saved(production)).toMatchObject([{ vatLines: [{ rate: 8, vat: lira(8) }] }]);
});

test('several rates must add up to the amount', async () => {
  const production = memoryProduction();
  await openForm(production);
  await enter('221');
  await choose('Karışık');
  await fill('%1 KDV’li tutar', '101');
  await press('Kaydet');
  expect(screen.getByText('Oranlara dağıtılmayan: ₺120,00')).toBeVisible();
  expect(saved(production)).toEqual([]);

  await fill('%20 KDV’li tutar', '120');
  await press('Kaydet');
  expect(saved(production)).toMatchObject([
    { vatAmount: lira(21), vatLines: [vatLine(lira(101), 1), vatLine(lira(120), 20)] },
  ]);
});

test.each([
  ['an odd rate', [{ rate: 2.5, amount: 125_050, vat: 3050 }]],
  ['only a total VAT', []],
  ['printed VAT at two rates', [vatLine(101_000, 1), { rate: 10, amount: 24_050, vat: 2050 }]],
])('opening an expense with %s and saving it changes nothing', async (_, vatLines) => {
  const production = memoryProduction();
  const expense = production.member.spends({ amount: 125_050, vatAmount: 3050, vatLines, kind: 'refund', note: 'a' });
  await openForm(production, { expense });
  await press('Kaydet');
  const [after] = saved(production);
  expect(after.revision).not.toBe(expense.revision);
  expect(ExpenseFields.parse(after)).toEqual(ExpenseFields.parse(expense));
});

test('at 01:30 on a night shoot the form offers the day that it is in Istanbul', async () => {
  const production = memoryProduction();
  production.clock.skip(Date.parse('2030-05-14T22:30Z') - production.clock.now());
  await openForm(production);
  expect(input('Tarih')).toHaveDisplayValue('15.05.2030');
});

test('an owner enters for a member, and the advance that the member holds pays', async () => {
  const production = memoryProduction();
  const advanceId = gives(production);
  await openForm(production, { as: production.owner });
  await enter('1500');
  expect(screen.getByRole('button', { name: 'Ödeme: Şirket ödedi' })).toBeVisible();
  await press(/^Harcayan/);
  await choose('Emre');
  expect(screen.getByRole('button', { name: /^Ödeme: .* ₺5.000,00 kaldı/ })).toBeVisible();
  await press('Kaydet');
  expect(saved(production)).toMatchObject([{ membershipId: production.member.id, amount: lira(1500), advanceId }]);
});

test('an advance whose cash came back at a closing is not said to have any left', async () => {
  const production = memoryProduction();
  const { owner, member } = production;
  member.spends({ amount: lira(1500), paidFrom: 'advance', advanceId: gives(production) });
  const cash = { cashReturned: lira(3500), cashPaidOut: 0, remainder: lira(1500) };
  owner.does({ type: 'closing.close', closingId: newId(), membershipId: member.id, ...cash });
  await openForm(production, { expense: saved(production)[0] });
  expect(screen.getByRole('button', { name: /^Ödeme: .* avansı · kapatıldı$/ })).toBeVisible();
});

test('an episode is asked for only where the project has some, and the last one is remembered', async () => {
  const production = memoryProduction();
  const episodes = ['1. Bölüm', '2. Bölüm'].map((name) => ({ id: newId(), name, retired: false }));
  production.owner.does({ type: 'project.update', settings: settings({ episodes }) });
  const { navigation } = await openForm(production);
  await enter('10');
  await press(/^Bölüm/);
  expect(screen.queryByText(/departman/i)).toBeNull();
  await press('Bölüm: Seçilmedi');
  await choose('2. Bölüm');
  await press('Kaydet');

  await happen(() => navigation.push({ name: 'newExpense', projectId: production.projectId }));
  await enter('20');
  await press('Kaydet');
  expect(saved(production).map(({ episodeId }) => episodeId)).toEqual([episodes[1].id, episodes[1].id]);
});

test('on a full device the form says so and keeps what was typed', async () => {
  const production = memoryProduction();
  const { device } = await openForm(production);
  await enter('340');
  device.disk.full = true;
  await press('Kaydet');
  expect(screen.getByText(/Cihazda yer kalmadığı/)).toBeVisible();
  expect(input('Tutar')).toHaveDisplayValue('340,00');

  device.disk.full = false;
  await press('Kaydet');
  expect(saved(production)).toMatchObject([{ amount: lira(340) }]);
});

test('a denied camera is explained and the gallery offered, and a file of the wrong kind is refused', async () => {
  const notes = { uri: 'file:notes.txt', name: 'notes.txt', mediaType: 'text/plain', bytes: 5 };
  const ports = { camera: { requestAccess: async () => 'denied' }, filePicker: { pickPhotos: async () => [notes] } };
  await openForm(memoryProduction(), { ports });
  await press('Kamera');
  expect(screen.getByText('Kamera izni verilmedi')).toBeVisible();
  await press('Galeriden seç');
  expect(screen.getByText(/Bu dosya türü okunamıyor/)).toBeVisible();
});

test('when a scan answers late, what was typed stays, the rest fills, and the unsure is highlighted', async () => {
  const scan = createStore(() => ({ start: {}, unsure: [] }));
  function Review() {
    const { start, unsure } = useStore(scan);
    return <ExpenseInputs form={useExpenseForm({ start, onSave() {} })} unsure={unsure} />;
  }
  await openForm(memoryProduction(), { features: [{ screens: { newExpense: async () => ({ default: Review }) } }] });
  await fill('Tutar', '180,00');

  const line = vatLine(lira(130), 10);
  const start = { source: 'scan', amount: lira(130), vatAmount: line.vat, vatLines: [line], merchant: 'Kadıköy Büfe' };
  await happen(() => scan.setState({ start, unsure: ['amount', 'merchant'] }));
  expect(input('Tutar')).toHaveDisplayValue('180,00');
  expect(input('KDV tutarı')).toHaveDisplayValue('11,82');
  expect(input('İş yeri')).toHaveDisplayValue('Kadıköy Büfe');
  expect(screen.getAllByText(/Emin olamadık/)).toHaveLength(1);

  await fill('İş yeri', 'Moda Büfe');
  expect(screen.queryByText(/Emin olamadık/)).toBeNull();
});
