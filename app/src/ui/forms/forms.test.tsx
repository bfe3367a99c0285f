import { Amount } from '@set-defteri/domain/books';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as z from 'zod';
import { Button, FormDate, FormMoney, Screen, SubmitButton, TypedDay, typedMoney, useFeedback, useForm } from '..';
import { memoryProduction } from '../../../test/memory-production';
import { happen, renderApp } from '../../../test/render-app';

async function show(Content) {
  const Page = () => (
    <Screen title="page">
      <Content />
    </Screen>
  );
  const app = await renderApp(memoryProduction(), {
    features: [{ screens: { signIn: async () => ({ default: Page }) } }],
  });
  await screen.findByText('page');
  return app;
}

const showForm = (onSubmit) =>
  show(function Entry() {
    const form = useForm({
      schema: z.object({ amount: typedMoney('tr').pipe(Amount), date: TypedDay }),
      defaults: { amount: '5', date: '3 Nisan 26' },
      fieldOf: { date_too_old: 'date' },
      onSubmit,
    });
    return (
      <>
        <FormMoney form={form} name="amount" label="Tutar" />
        <FormDate form={form} name="date" label="Tarih" />
        <SubmitButton form={form} label="Kaydet" />
      </>
    );
  });

const press = (name) => happen(() => fireEvent.press(screen.getByRole('button', { name })));
const typeAmount = (text) => userEvent.paste(screen.getByLabelText('Tutar'), text);

test.each([
  ['3,80', '3,80', 380],
  ['12,5', '12,50', 1250],
  ['12.50', '12,50', 1250],
  ['1,250.50', '1.250,50', 125_050],
  ['₺ 1.250', '1.250,00', 125_000],
])('%s is understood as %s', async (typed, shown, amount) => {
  const saved = jest.fn();
  await showForm(saved);
  await typeAmount(typed);
  expect(screen.getByLabelText('Tutar')).toHaveDisplayValue(shown);
  await press('Kaydet');
  expect(saved).toHaveBeenCalledWith({ amount, date: '2026-04-03' });
});

test.each([
  ['', /doldurun/],
  ['1,250', /iki türlü/],
  ['0', /Sıfırdan büyük/],
  ['10.000.000,01', /en çok/],
])('"%s" is refused at the field', async (typed, sentence) => {
  const saved = jest.fn();
  await showForm(saved);
  await typeAmount(typed);
  await press('Kaydet');
  expect(screen.getByText(sentence)).toBeVisible();
  expect(saved).not.toHaveBeenCalled();
});

test('two taps on Save make one entry, however quick the first was', async () => {
  const saved = jest.fn();
  await showForm(saved);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await press('Kaydet');
  await press('Kaydet');
  clock.mockRestore();
  expect(saved).toHaveBeenCalledTimes(1);
});

test('a failed save says why, keeps what was typed, and can be tried again', async () => {
  const save = jest.fn().mockResolvedValueOnce({ ok: false, code: 'storage_full' }).mockResolvedValue({ ok: true });
  await showForm(save);
  await typeAmount('75');
  await press('Kaydet');
  expect(screen.getByText(/yer kalmadığı/)).toBeVisible();
  expect(screen.getByLabelText('Tutar')).toHaveDisplayValue('75,00');
  await press('Kaydet');
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/yer kalmadığı/)).toBeNull();
});

test('a refusal that belongs to a field shows there', async () => {
  await showForm(async () => ({ ok: false, code: 'date_too_old' }));
  await press('Kaydet');
  expect(screen.getByLabelText('Tarih')).toHaveProp('aria-invalid', true);
});

test('a button ignores taps while it works, and then shows its refusal', async () => {
  let finish;
  const work = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  const { device } = await show(() => <Button label="Onayla" onPress={work} />);
  await press('Onayla');
  await press('Onayla');
  expect(work).toHaveBeenCalledTimes(1);
  await happen(() => finish({ ok: false, code: 'offline' }));
  expect(screen.getByText(/bağlantı gerekiyor/)).toBeVisible();
  expect(device.reports).toEqual([]);
});

test('asking for a reason does not take a blank one', async () => {
  const answered = jest.fn();
  await show(function Asking() {
    const { askReason } = useFeedback();
    return <Button label="Sor" onPress={() => askReason({ title: 'Neden?', action: 'Reddet' }).then(answered)} />;
  });
  await press('Sor');
  await press('Reddet');
  expect(answered).not.toHaveBeenCalled();
  await userEvent.paste(screen.getByLabelText('Gerekçe'), ' Mükerrer ');
  await press('Reddet');
  expect(answered).toHaveBeenCalledWith('Mükerrer');
});
