import { lira } from '@set-defteri/domain/money';
import { button, expect, field, test, title } from './harness';

/** Keeps hold of the browser's own notifications, which no locator can reach. */
const watchNotifications = (page) =>
  page.evaluateHandle(() => {
    const made = [];
    window.Notification = class extends Notification {
      constructor(...given) {
        super(...given);
        made.push(this);
      }
    };
    return made;
  });

test(
  'a rejected request notifies the member, and the notification opens Advances',
  { tag: '@check-07' },
  async ({ newPerson }) => {
    const selin = await newPerson({ size: 'desk' });
    const efe = await newPerson({ name: 'Efe Yalçın', permissions: ['notifications'] });
    const owner = await selin.createProject({ name: 'Lodos Vakti' });
    await owner.addToCrew(efe);
    const elsewhere = await efe.createProject({ name: 'Kendi filmi' });
    const advances = `/projects/${owner.projectId}/advances`;

    const phone = await efe.open(advances);
    await button(phone, 'Avans iste').click();
    await field(phone, 'Tutar').fill('5.000');
    await field(phone, 'Ne için').fill('Dekor boyası');
    await button(phone, 'Talebi gönder').click();

    const desk = await selin.open('/inbox');
    await desk.getByRole('link', { name: /Efe Yalçın avans istedi.*YENİ/ }).click();
    await efe.open(`/projects/${elsewhere.projectId}`);
    const shown = await watchNotifications(phone);
    await button(desk, 'Reddet').click();
    await button(desk.getByRole('dialog'), 'Reddet').click();

    await expect
      .poll(() => shown.evaluate((all) => all.map((one) => [one.title, one.body])))
      .toEqual([['Lodos Vakti', 'Selin Karaca avans talebinizi reddetti.']]);
    await shown.evaluate(([one]) => one.dispatchEvent(new Event('click')));

    await expect(phone).toHaveURL(`/app${advances}?tab=received`);
    await expect(title(phone)).toHaveText('Avanslar');
    await expect(phone.getByTestId('advance-row')).toContainText('Reddedildi');
    expect([...(await owner.run()).advances.values()]).toMatchObject([{ amount: lira(5000), state: 'rejected' }]);
  },
);
