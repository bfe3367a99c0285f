import { AdvanceState, ExpenseStatus, spentOn } from '@set-defteri/domain/books';
import { addDays, dayOf } from '@set-defteri/domain/calendar';
import { statementOf } from '@set-defteri/domain/closings';
import { hasOddVatRate } from '@set-defteri/domain/expenses';
import { sumOf } from '@set-defteri/domain/money';
import { expect, test } from 'vitest';
import { createClock, PROJECT_ID, seedDemo } from '.';
import { snapshotOf } from '../../src/core/commands';
import { formReader } from '../../test/reporting';
import { startTestServer } from '../../test/test-server';
import { apiAt } from '../client';
import { devPages } from '../pages';

const clock = createClock();
const { db, http, mail, workers } = await startTestServer({ now: clock.now, reader: formReader });
await http.register(devPages, { db, outbox: mail, mounted: {} });
const api = apiAt(await http.listen({ host: '127.0.0.1', port: 0 }));
await workers.start();

test('the demo is made once, whole even after an interruption, and shows every state', async () => {
  const callUntilClosing = (endpoint, input, token) =>
    input?.body?.commands?.[0]?.intent.type === 'closing.close'
      ? Promise.reject(new Error('Interrupted'))
      : api.call(endpoint, input, token);
  await expect(seedDemo(db, { ...api, call: callUntilClosing }, clock)).rejects.toThrow('Interrupted');
  await seedDemo(db, api, clock);
  const books = await snapshotOf(db, PROJECT_ID);
  await seedDemo(db, api, clock);
  expect(await snapshotOf(db, PROJECT_ID)).toEqual(books);

  const expenses = [...books.expenses.values()];
  expect([books.memberships.size, books.closings.size]).toEqual([7, 1]);
  expect(new Set(expenses.map(({ status }) => status))).toEqual(new Set(ExpenseStatus.options));
  expect(new Set([...books.advances.values()].map(({ state }) => state))).toEqual(new Set(AdvanceState.options));
  expect(new Set(expenses.map(({ receiptState }) => receiptState))).toEqual(new Set(['stored', 'none']));
  expect(expenses.some(({ date }) => date >= addDays(dayOf(Date.now()), -1))).toBe(true);
  expect(expenses.filter(hasOddVatRate)).toHaveLength(1);

  const costumes = expenses.filter(({ category }) => category === 'costume');
  expect(sumOf(costumes, spentOn)).toBeGreaterThan(books.project.categoryBudgets.costume);
  const owed = [...books.memberships.values()].filter(({ id }) => statementOf(books, id).toSettle < 0);
  expect(owed).toMatchObject([{ name: 'İpek Doğan' }]);
}, 300_000);
