import { readFile } from 'node:fs/promises';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import { button, expect, field, test } from './harness';
import { fillExpense, saveExpense } from './harness/entering';

const PHOTO = 'samples/receipts/meal.jpg';

/** A project whose owner has connected Drive in Settings, and a second tab on that Drive. */
async function connected(newPerson) {
  const selin = await newPerson({ size: 'desk' });
  const name = `Lodos ${selin.id}`;
  const owner = await selin.createProject({ name, driveBackup: true });
  const page = await selin.open('/settings');
  await button(page, 'Google Drive’a bağlan').click();
  await page.getByLabel('Account').fill(selin.email);
  await button(page, 'Allow').click();
  await expect(button(page, 'Bağlantıyı kes')).toBeVisible();

  const drive = await page.context().newPage();
  return {
    selin,
    owner,
    page,
    pressInDrive: async (label) => {
      await drive.goto('/dev/drive/');
      await button(drive, label)
        .and(drive.locator(`[formaction$="${encodeURIComponent(selin.email)}"]`))
        .click();
    },
    filesInFolder: async () => {
      await drive.goto('/dev/drive/');
      await drive.getByRole('link', { name: `Set Defteri - ${name}` }).click();
      await expect(button(drive, 'Move to trash')).toBeVisible();
      return drive.locator('[href*="/files/"]');
    },
  };
}

test("a saved receipt appears in Drive, in the project's folder", { tag: '@check-11' }, async ({ newPerson }) => {
  const { selin, owner, page, filesInFolder } = await connected(newPerson);
  const { projectId } = owner;
  await selin.open(`/projects/${projectId}/expenses`);
  await fillExpense(page, '1.320');
  await field(page, 'İş yeri').fill('Kadıköy Büfe');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Galeri').click()]);
  await chooser.setFiles(PHOTO);
  await expect(button(page, 'Kaldır')).toBeVisible();
  await saveExpense(page);

  await page.getByText('Kadıköy Büfe').click();
  await expect(page.getByText('Drive’a yedeklendi')).toBeVisible();
  const files = await filesInFolder();
  await expect(files).toHaveText([/Kadıköy Büfe.*\.jpg/]);

  const [{ id: expenseId, receipt }] = (await owner.run()).expenses.values();
  const stored = await selin.call(downloadReceipt, { params: { projectId, expenseId, hash: receipt.hash } });
  const copy = await page.request.get(await files.getAttribute('href'));
  expect(stored.equals(await copy.body())).toBe(true);
});

test(
  'under a full quota a receipt shows "not backed up", and the owner is told',
  { tag: '@check-11' },
  async ({ newPerson }) => {
    const { selin, owner, page, pressInDrive } = await connected(newPerson);
    await pressInDrive('Fill up');
    const { id } = await owner.addExpense({ merchant: 'Kadıköy Büfe', file: await readFile(PHOTO) });

    await selin.open('/inbox');
    await expect(page.getByText(/Drive’ınız dolu/)).toBeVisible();
    await selin.open(`/projects/${owner.projectId}/expenses/${id}`);
    await expect(page.getByText('Drive’a yedeklenmedi')).toBeVisible();
  },
);
