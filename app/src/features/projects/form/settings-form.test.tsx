import { lira } from '@set-defteri/domain/money';
import { newId, settings } from '@set-defteri/domain/test/production';
import { screen, userEvent } from '@testing-library/react-native';
import { memoryProduction } from '../../../../test/memory-production';
import { happen, renderApp } from '../../../../test/render-app';
import { nameAfter } from './values';

const press = async (name) => {
  await userEvent.press(await screen.findByRole('button', { name }));
  await happen();
};
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

const edit = (production) =>
  renderApp(production, { as: production.owner, at: { name: 'editProject', projectId: production.projectId } });

test('a first project is created with its own category, budgets, episodes and departments', async () => {
  const production = memoryProduction();
  const { services } = await renderApp(production, { as: production.person('Deniz') });
  expect(await screen.findByText('İlk projenizi oluşturun')).toBeVisible();
  await press('Yeni proje');
  await fill('Proje adı', ' Gece Çekimi ');
  await fill('Toplam bütçe', '250.000.000');
  await press(/Özel kategoriler/);
  await press('Kategori ekle');
  await press('Kategori ekle');
  await fill('1. kategorinin adı', 'Dublör');
  await press(/Kategori bütçeleri/);
  await fill('Dublör', '5.000');
  await press(/Bölümler/);
  await press('1. Bölüm');
  await press(/Departmanlar/);
  await press('Işık');
  await press('Projeyi oluştur');

  expect(await screen.findByRole('link', { name: /Gece Çekimi/ })).toBeVisible();
  const [{ project }] = services.state.getState().projects;
  expect(project).toMatchObject({
    name: 'Gece Çekimi',
    currency: 'TRY',
    totalBudget: lira(250_000_000),
    customCategories: [{ name: 'Dublör' }],
    episodes: [{ name: '1. Bölüm' }],
    departments: [{ name: 'Işık' }],
  });
  expect(project.categoryBudgets).toEqual({ [project.customCategories[0].id]: lira(5000) });
});

test('opening a project and saving it changes nothing', async () => {
  const production = memoryProduction();
  const episodes = [false, true].map((retired) => ({ id: newId(), name: 'Pilot', retired }));
  production.owner.does({
    type: 'project.update',
    settings: settings({ episodes, categoryBudgets: { taxi: 125_050 } }),
  });
  const before = production.books().project;
  await edit(production);
  await press('Kaydet');
  expect(await screen.findByText('Proje kaydedildi.')).toBeVisible();
  expect(production.books().project).toEqual(before);
});

test("a custom category cannot take a ready one's name, in any letter case", async () => {
  await edit(memoryProduction());
  await press(/Özel kategoriler/);
  await press('Kategori ekle');
  await fill('1. kategorinin adı', 'ULASIM');
  await press(/Özel kategoriler/);
  await press('Kaydet');
  expect(screen.getByLabelText('1. kategorinin adı')).toHaveProp('aria-invalid', true);
  expect(screen.getByText(/zaten var/)).toBeVisible();
});

test('the currency is fixed once there is an entry', async () => {
  const production = memoryProduction();
  production.member.spends();
  await edit(production);
  expect(await screen.findByRole('radio', { name: '€ EUR' })).toBeDisabled();
});

test('saving offline says that it needs a connection, and keeps what was typed', async () => {
  const { device } = await edit(memoryProduction());
  await happen(() => device.online.set(false));
  await fill('Proje adı', 'Yeni Ad');
  await press('Kaydet');
  expect(screen.getByText(/bağlantı gerekiyor/)).toBeVisible();
  expect(screen.getByLabelText('Proje adı')).toHaveDisplayValue('Yeni Ad');
});

test('a project is archived after a question, and restored from its home', async () => {
  const production = memoryProduction();
  await edit(production);
  await press('Projeyi arşivle');
  expect(production.books().project.archived).toBe(false);
  await press('Arşivle');
  await userEvent.press(await screen.findByRole('link', { name: /Arşivde/ }));
  await press('Arşivden çıkar');
  expect(production.books().project.archived).toBe(false);
});

test('the next episode counts on from the last', () => {
  expect(['41. Bölüm', 'S2 B09', 'Pilot'].map(nameAfter)).toEqual(['42. Bölüm', 'S2 B10', undefined]);
});
