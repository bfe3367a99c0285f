import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Expense } from '@set-defteri/domain/books';
import type { Day } from '@set-defteri/domain/calendar';
import { kurus, lira } from '@set-defteri/domain/money';
import { addTemplate, createProject, signUp, type Api, type Member, type Person, type Spending } from '../client';
import { drawInvoice, drawReceipt, particularsOf } from '../receipts';
import { dice } from '../receipts/sale';
import { CAST, DEPARTMENT_OF, DRIVER_WITHOUT_ACCOUNT, PASSWORD, type Shop, type Spender } from './cast';

export const PROJECT_ID = 'de300000-0000-4000-8000-000000000001';

const COMPANY_FORM = new URL('../../../samples/forms/masraf-formu.xlsx', import.meta.url);

const listOf = (names: string[]) => names.map((name) => ({ id: randomUUID(), name, retired: false }));

export interface ShootingDay {
  date: Day;
  /** From 0. Each week is an episode. */
  number: number;
}

/** The project and its crew, before any money has moved. */
export async function buildSet(api: Api) {
  const episodes = listOf(['1. Bölüm', '2. Bölüm', '3. Bölüm', '4. Bölüm', '5. Bölüm', '6. Bölüm']);
  const departments = listOf(Object.values(DEPARTMENT_OF));
  const people: Person[] = [];

  async function hire(who: keyof typeof CAST): Promise<Person> {
    const person = await signUp(api, { ...CAST[who], password: PASSWORD });
    people.push(person);
    return person;
  }

  const accountant = await hire('selin');
  const selin = await createProject(accountant, {
    id: PROJECT_ID,
    name: 'Lodos Vakti, 1. Sezon',
    totalBudget: lira(650_000),
    categoryBudgets: {
      meals: lira(150_000),
      transport: lira(40_000),
      taxi: lira(6500),
      accommodation: lira(60_000),
      venue: lira(170_000),
      art_equipment: lira(180_000),
      costume: lira(20_000),
    },
    episodes,
    departments,
    driveBackup: true,
  });
  await addTemplate(accountant, PROJECT_ID, 'Yapım masraf formu', await readFile(COMPANY_FORM));
  const join = async (who: keyof typeof CAST) => selin.addToCrew(await hire(who));
  const [efe, ipek, can, zeynep] = await Promise.all([join('efe'), join('ipek'), join('can'), join('zeynep')]);
  // The accountant enters for the driver.
  const hasan: Member = { ...selin, membershipId: randomUUID() };
  await selin.run({ type: 'crew.add', membershipId: hasan.membershipId, name: DRIVER_WITHOUT_ACCOUNT });

  const crew = { selin, efe, ipek, can, zeynep, hasan };
  const latestAdvance: Partial<Record<Spender, string>> = {};

  async function fund(who: Spender, wholeLira: number, reason: string): Promise<void> {
    const advanceId = await selin.giveAdvance(crew[who], lira(wholeLira), reason);
    await crew[who].run({ type: 'advance.receive', advanceId });
    latestAdvance[who] = advanceId;
  }

  async function buy(who: Spender, shop: Shop, day: ShootingDay, given: Spending = {}): Promise<Expense> {
    const { merchant, category, vatRate } = shop;
    const { date } = day;
    const percent = 60 + dice(`${who}/${merchant}/${day.number}`)(80);
    const { amount = kurus(shop.usualLira * percent), documentType = 'receipt' } = given;
    const number = documentType === 'invoice' ? `EAR${date.slice(0, 4)}000000${100 + day.number}` : undefined;
    const sale = particularsOf({ ...shop, date, amount: given.scannedAmount ?? amount, number });
    const paper: Spending | false = documentType !== 'none' && {
      file: await (documentType === 'invoice' ? drawInvoice : drawReceipt)(sale),
      documentNumber: sale.number,
      sellerTaxId: sale.taxId,
      source: 'scan',
      scannedAmount: amount,
    };
    return crew[who].addExpense({
      membershipId: crew[who].membershipId,
      advanceId: given.paidFrom ? null : latestAdvance[who],
      episodeId: episodes[Math.floor(day.number / 7)]?.id,
      departmentId: departments.find(({ name }) => name === DEPARTMENT_OF[who])?.id,
      merchant,
      category,
      vatRate,
      amount,
      date,
      ...paper,
      ...given,
    });
  }

  return { people, crew, latestAdvance, fund, buy };
}

export type FilmSet = Awaited<ReturnType<typeof buildSet>>;
