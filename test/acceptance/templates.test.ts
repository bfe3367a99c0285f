import { readFile } from 'node:fs/promises';
import { lira } from '@set-defteri/domain/money';
import { addTemplate } from '../../server/dev/client';
import { drawForm } from '../../server/test/forms/draw-form';
import { button, expect, field, test, title } from './harness';
import { generate, SAMPLE_FORM } from './harness/reports';

async function upload(page, name, bytes) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Excel formu yükle').click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

async function map(page, place, fieldName) {
  await button(page.getByTestId('form-grid'), place).click();
  await page.getByRole('radio', { name: fieldName, exact: true }).click();
}

async function confirm(page) {
  await button(page, 'Eşlemeyi onayla').click();
  await expect(page.getByText('Kullanıma hazır', { exact: true })).toBeVisible();
}

test('a proposed mapping is corrected, previewed and confirmed, and the report follows it', async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  await owner.addExpense({ merchant: 'Kadıköy Büfe', note: 'Gece çorbası' });
  await selin.grantCredits(1);
  const page = await selin.open(`/projects/${owner.projectId}/templates`);

  await upload(page, 'Şirket formu.xlsx', await readFile(SAMPLE_FORM));
  await expect(title(page)).toHaveText('Şirket formu');
  await map(page, 'C sütunu: Belge no', 'Açıklama');
  await page.getByRole('tab', { name: 'Önizleme' }).click();
  await expect(button(page, 'C7: Gece çorbası')).toBeVisible();
  await expect(button(page, 'I7: 1.200,00')).toBeVisible();
  await confirm(page);

  const sheet = (await generate(await selin.open(`/projects/${owner.projectId}/reports`))).sheet('Masraf Formu');
  expect(['C7', 'D7'].map(sheet.value)).toEqual(['Gece çorbası', 'Kadıköy Büfe']);
});

test('a form whose titles mean nothing to us is mapped by hand on a phone', async ({ newPerson }) => {
  const selin = await newPerson();
  const owner = await selin.createProject({ name: 'Kısa Film A' });
  for (const [index, merchant] of ['Büfe', 'Nalbur', 'Taksi', 'Terzi'].entries()) {
    await owner.addExpense({ amount: lira(100), merchant, date: `2026-05-1${index}` });
  }
  await selin.grantCredits(1);
  const { file } = drawForm(`
    @ Kapak
    |Mavi Kare
    @ Liste
    |X1|_
    H|K1|K2
    3||
    B|Z|=SUM({B})`);
  const page = await selin.open(`/projects/${owner.projectId}/templates`);

  await upload(page, 'Kodlu form.xlsx', file);
  await expect(page.getByText('İlk harcamanın yazılacağı satıra dokunun')).toBeVisible();
  await button(page, 'Sayfa: Liste').click();
  await button(page, 'A3').click();
  await button(page, '5. satır').click();
  await map(page, 'A2: K1', 'Firma');
  await expect(page.getByText('Tutarın yazılacağı sütuna dokunup')).toBeVisible();
  await map(page, 'B sütunu: Eşlenmedi', 'Tutar (KDV dahil)');
  await map(page, 'B1', 'Proje');
  await confirm(page);

  const sheet = (await generate(await selin.open(`/projects/${owner.projectId}/reports`))).sheet('Liste');
  expect([1, 3, 6, 7].map(sheet.row)).toEqual([
    ['X1', 'Kısa Film A'],
    ['Büfe', 100],
    ['Terzi', 100],
    ['Z', 400],
  ]);
});

test('a refused file is told its cause and remedy, whether picked or dropped', async ({
  newPerson,
  browserConsole,
}) => {
  browserConsole.allow(/status of 422/);
  const selin = await newPerson({ size: 'desk' });
  const page = await selin.open(`/projects/${(await selin.createProject()).projectId}/templates`);

  await upload(page, 'Eski.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toHaveText(/Eski\.xls yüklenemedi.*eski \.xls biçiminde.*Farklı Kaydet/);

  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([new Uint8Array(6_000_000)], 'Büyük.xlsx'));
    return dragged;
  });
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(page.getByRole('alert')).toHaveText(/Büyük\.xlsx yüklenemedi.*5 MB’tan büyük.*resimleri küçültün/);
});

test('a template is renamed, then deleted', async ({ newPerson }) => {
  const selin = await newPerson();
  const { projectId } = await selin.createProject();
  await addTemplate(selin, projectId, 'Form', await readFile(SAMPLE_FORM));
  const page = await selin.open(`/projects/${projectId}/templates`);

  await button(page, 'Adını değiştir: Form').click();
  await field(page, 'Şablonun adı').fill('Kanal formu');
  await button(page, 'Kaydet').click();
  await button(page, 'Sil: Kanal formu').click();
  await button(page, 'Sil').click();

  await expect(page.getByText('Raporlar kendi formunuza yazılsın')).toBeVisible();
});
