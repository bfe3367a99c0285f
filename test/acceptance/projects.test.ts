import { lira } from '@set-defteri/domain/money';
import { button, expect, field, test } from './harness';

test(
  'a new account sees the empty state, and its first project is listed',
  { tag: '@check-01' },
  async ({ newPerson }) => {
    const page = await (await newPerson({ language: 'en' })).open();
    await expect(page.getByText('Create your first project')).toBeVisible();

    await button(page, 'New project').click();
    await field(page, 'Project name').fill('Short Film A');
    await field(page, 'Total budget').fill('100,000');
    await expect(page.getByRole('radio', { name: 'TRY' })).toBeChecked();
    await button(page, 'Create project').click();

    const project = page.getByRole('link', { name: 'Short Film A' });
    await expect(project).toContainText('Budget₺100,000.00');
    await expect(project).toContainText('On budget');
    await expect(page.getByText('Create your first project')).toBeHidden();

    await page.reload();
    await project.click();
    await expect(page).toHaveTitle('Short Film A · Set Defteri');
  },
);

test("Project Home follows a teammate's spending by itself", async ({ newPerson }) => {
  const selin = await newPerson({ size: 'desk' });
  const owner = await selin.createProject();
  const member = await owner.addToCrew(await newPerson({ name: 'Efe Yıldız' }));
  const page = await selin.open(`/projects/${owner.projectId}`);
  await expect(page.getByText('Henüz harcama yok')).toBeVisible();

  await member.addExpense({ amount: lira(80_000), merchant: 'Plato Kirası' });
  await expect(page.getByTestId('project-spent')).toHaveText('₺80.000,00');
  await expect(page.getByText('Sınıra yakın')).toBeVisible();
  await expect(page.getByText('1 harcama onay bekliyor')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Plato Kirası' })).toContainText('Efe Yıldız');
});
