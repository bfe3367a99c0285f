import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { getCredits } from '@set-defteri/domain/credits';
import { downloadReceipt } from '@set-defteri/domain/receipts';
import { downloadReport, listReports } from '@set-defteri/domain/reports';
import { dumpWorkbook } from '../../server/src/core/workbook';

const MEAL_AMOUNT = 132_000;

const sorted = (rows, show) => rows.map(show).sort();
const idOf = ({ id }) => id;

async function auditExpenses({ owner, projectId, expenses }, query) {
  const stored = await query('select id, amount, receipt_state from expenses where project_id = $1', projectId);
  assert.deepEqual(
    sorted(stored, ({ id, amount, receipt_state }) => `${id} ${amount} ${receipt_state}`),
    sorted(expenses, ({ id, amount }) => `${id} ${amount} stored`),
  );
  const [{ totals }] = await query('select totals from projects where id = $1', projectId);
  const spent = expenses.reduce((sum, { amount }) => sum + amount, 0);
  assert.equal(totals.byCategory.meals, spent, "The project's total is not the sum of its expenses");

  for (const { id: expenseId, receipt } of expenses) {
    const photo = await owner.call(downloadReceipt, { params: { projectId, expenseId, hash: receipt.hash } });
    assert.equal(hash('sha256', photo), receipt.hash, 'A photo came back with other bytes');
  }
}

async function auditScans({ owner, scans }, query) {
  const stored = await query('select hash, result from scans where user_id = $1', owner.id);
  assert.deepEqual(
    sorted(stored, (scan) => `${scan.hash} ${scan.result?.reading?.amount}`),
    sorted(scans, (sent) => `${sent} ${MEAL_AMOUNT}`),
  );
}

/** Answers with those that are ready. One whose every attempt met a fault has failed, and must cost nothing. */
async function auditReports({ owner, projectId, reports }, query) {
  const listed = await owner.call(listReports, { params: { projectId } });
  assert.deepEqual(sorted(listed, idOf), sorted(reports, idOf), 'An order did not make exactly one report');
  const told = await query(`select * from notifications where project_id = $1 and event like 'report%'`, projectId);
  assert.deepEqual(
    sorted(told, ({ subject_id, event }) => `${subject_id} ${event}`),
    sorted(listed, ({ id, state }) => `${id} report_${state}`),
  );

  const ready = listed.filter(({ state }) => state === 'ready');
  for (const { id: reportId, tally } of ready.filter((report) => report.tally.lines > 0)) {
    const { sheets } = dumpWorkbook(await owner.call(downloadReport, { params: { projectId, reportId } }));
    const showsTotal = sheets.some(({ cells }) => cells.some(({ number }) => Math.round(number * 100) === tally.total));
    assert.ok(showsTotal, "A report's workbook lacks its total");
  }
  return ready;
}

/** Throws unless the server holds exactly what it acknowledged. Answers with how much that is. */
export async function audit(production, query) {
  const { owner, expenses, scans, reports, purchases } = production;
  await auditExpenses(production, query);
  await auditScans(production, query);
  const ready = await auditReports(production, query);

  const { balance } = await owner.call(getCredits);
  const due = 5 * purchases.length - ready.length;
  assert.equal(balance, due, `The owner has ${balance} credits, and should have ${due}`);
  return {
    'expenses with photos': expenses.length,
    scans: scans.length,
    purchases: purchases.length,
    'reports ready': ready.length,
    'reports failed': reports.length - ready.length,
  };
}
