import { randomUUID } from 'node:crypto';
import { closablePart, remainderAfter, statementOf } from '@set-defteri/domain/closings';
import { lira, subtract, ZERO } from '@set-defteri/domain/money';
import type { Member } from '../client';
import { INVITED_ADDRESS, ROUNDS, SHOPS, SUPPLIERS } from './cast';
import type { FilmSet, ShootingDay } from './set';

export const DAYS = 30;
/** The accountant has yet to look at what was spent from this day on. */
const FIRST_UNREVIEWED_DAY = 26;

async function askFor(member: Member, wholeLira: number, reason: string): Promise<string> {
  const advanceId = randomUUID();
  await member.run({ type: 'advance.request', advanceId, amount: lira(wholeLira), reason });
  return advanceId;
}

async function handOverFromCan(
  { crew: { can }, latestAdvance }: FilmSet,
  to: Member,
  wholeLira: number,
  reason: string,
) {
  const advanceId = randomUUID();
  await can.run({
    type: 'advance.handOver',
    advanceId,
    fromMembershipId: can.membershipId,
    toMembershipId: to.membershipId,
    sourceAdvanceId: latestAdvance.can ?? null,
    amount: lira(wholeLira),
    reason,
  });
  return advanceId;
}

/** What happens on a day before its ordinary spending. */
const EVENTS: Record<number, (set: FilmSet, day: ShootingDay) => Promise<unknown>> = {
  async 0({ fund }) {
    await fund('can', 35_000, 'Set yemeği ve ikram');
    await fund('efe', 18_000, 'Dekor ve aksesuar');
    await fund('ipek', 22_000, 'Dönem kostümleri');
    await fund('zeynep', 12_000, 'Reji giderleri');
    await fund('hasan', 30_000, 'Yakıt ve otopark');
  },

  10: ({ buy }, day) =>
    buy('ipek', SHOPS.fabric, day, { kind: 'refund', amount: lira(880), note: 'Artan astar iade edildi' }),

  async 14({ crew: { selin, efe }, fund }) {
    const { membershipId } = efe;
    const covered = closablePart(statementOf(await selin.run(), membershipId));
    const cash = { cashReturned: subtract(covered.toSettle, lira(500)), cashPaidOut: ZERO };
    await selin.run({
      type: 'closing.close',
      closingId: randomUUID(),
      membershipId,
      ...cash,
      remainder: remainderAfter(covered, cash),
    });

    const advanceId = await selin.giveAdvance(efe, lira(2500), 'Konak dekoru');
    await selin.run({ type: 'advance.cancel', advanceId, reason: 'Tutar yanlış girildi' });
    await fund('efe', 25_000, 'Konak dekoru');
  },

  async 18({ crew: { selin, ipek } }) {
    const advanceId = await askFor(ipek, 15_000, 'Gelinlik satın alma');
    await selin.run({ type: 'advance.reject', advanceId, reason: 'Satın almayalım, kiralayalım' });
  },

  async 21(set) {
    const { efe, zeynep } = set.crew;
    await efe.run({ type: 'advance.receive', advanceId: await handOverFromCan(set, efe, 2000, 'Gece çekimi için') });
    await zeynep.run({ type: 'advance.decline', advanceId: await handOverFromCan(set, zeynep, 750, 'Taksi parası') });
  },

  async 24({ crew: { selin }, buy }, day) {
    const { id: expenseId, revision } = await buy('efe', SHOPS.buffet, day);
    await selin.run({
      type: 'expense.reject',
      expenseId,
      revision,
      reason: 'Kimler için alındığını nota yazar mısın?',
    });
    await buy('zeynep', SHOPS.canteen, day, { paidFrom: 'pocket', note: 'Okuma provası, 6 kişi' });
  },

  25: ({ people }) => Promise.all(people.map((person) => person.readInbox())),

  async 26({ buy }, day) {
    await buy('efe', { ...SHOPS.antiques, merchant: 'Hamal', vatRate: 0 }, day, {
      amount: lira(1500),
      documentType: 'none',
      note: 'Konsol konağın üst katına taşındı',
    });
    await buy('hasan', { ...SHOPS.parking, merchant: 'Yokuş Oto Yıkama', item: 'Oto yıkama', vatRate: 18 }, day);
  },

  async 27({ crew: { selin, can }, buy }, day) {
    // Two people at one table both hand the receipt in.
    for (const who of ['can', 'zeynep'] as const) await buy(who, SHOPS.canteen, day, { amount: lira(1840) });
    await selin.run({
      type: 'advance.approve',
      advanceId: await askFor(can, 10_000, 'Şile dış çekimi, iki günlük kumanya'),
    });
  },

  async 28({ crew: { selin, zeynep }, buy }, day) {
    await buy('ipek', SHOPS.taxi, day, { amount: lira(500), scannedAmount: lira(435), note: 'Köprü geçişi dahil' });
    await selin.giveAdvance(zeynep, lira(5000), 'Figürasyon yol parası');
  },

  async 29({ crew: { selin, efe }, buy }, day) {
    await buy('efe', SHOPS.copies, day, { asDraft: true });
    await askFor(efe, 7500, '6. bölüm düğün sahnesi için çiçek ve mum');
    await selin.invite(INVITED_ADDRESS);
  },
};

function ordinarySpending({ buy }: FilmSet, day: ShootingDay) {
  const errands = ROUNDS.flatMap(([who, shops], place) => {
    const shop = shops[Math.floor(day.number / 2) % shops.length];
    return shop && day.number % 2 === place % 2 ? buy(who, shop, day) : [];
  });
  const supplier = SUPPLIERS[day.number % 7];
  const invoices = supplier ? [buy('selin', supplier, day, { documentType: 'invoice', paidFrom: 'company' })] : [];
  return Promise.all([...errands, ...invoices]);
}

export async function shoot(set: FilmSet, day: ShootingDay): Promise<void> {
  await EVENTS[day.number]?.(set, day);
  await ordinarySpending(set, day);
  if (day.number >= FIRST_UNREVIEWED_DAY) return;

  const { selin } = set.crew;
  const waiting = [...(await selin.run()).expenses.values()].filter(({ status }) => status === 'submitted');
  await selin.run(
    ...waiting.map(({ id, revision }) => ({ type: 'expense.approve', expenseId: id, revision }) as const),
  );
}
