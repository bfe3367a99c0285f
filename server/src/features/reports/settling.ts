import { isUnderWay, type ReportFailure, type Tally } from '@set-defteri/domain/reports';
import type { Services } from '../../core/feature';
import { lockPayer, spendCredit } from '../credits';
import type { Notify } from '../notifications';
import type { ReportRow } from './tables';

export type Outcome = { fileKey: string; tally: Tally } | ReportFailure;

/**
 * The one transaction that ends a report: its file becomes ready, its credit is taken and its owner is told, or none of
 * these. Only the first outcome counts. Answers with the key of the file that the report then has, if any.
 */
export function settle({ db, now }: Services, notify: Notify, report: ReportRow, outcome: Outcome) {
  const { id, projectId, orderedBy } = report;
  return db.transaction().execute(async (tx): Promise<string | null> => {
    // The person before the report, as an order locks them.
    const payer = await lockPayer(tx, orderedBy);
    const current = await tx.selectFrom('reports').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
    if (!current || !isUnderWay(current)) return current?.fileKey ?? null;

    async function paidFor(): Promise<Outcome> {
      if (typeof outcome === 'string') return outcome;
      // Someone who is no longer an owner could not fetch the file, and so must not pay for it.
      const place = await tx
        .selectFrom('memberships')
        .select('id')
        .where((row) => row.and({ projectId, userId: orderedBy, status: 'active', role: 'owner' }))
        .executeTakeFirst();
      if (!payer || !place) return 'report_failed';
      return (await spendCredit(tx, payer.id, id, now())) ? outcome : 'no_credits';
    }

    const end = await paidFor();
    const ending =
      typeof end === 'string'
        ? ({ state: 'failed', failure: end, fileKey: null } as const)
        : ({ state: 'ready', ...end } as const);
    await tx.updateTable('reports').set(ending).where('id', '=', id).execute();
    if (payer) await notify(tx, { event: `report_${ending.state}`, projectId, subjectId: id, userIds: [payer.id] });
    return ending.fileKey;
  });
}
