import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { User } from '@set-defteri/domain/accounts';
import {
  inScope,
  REPORT_STEPS,
  SCOPED_FIELDS,
  type ReportFailure,
  type ReportOrder,
} from '@set-defteri/domain/reports';
import { MAX_REPORT_LINES } from '@set-defteri/domain/templates';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Services } from '../../core/feature';
import { Refused } from '../../core/http';
import { creditBalance, lockPayer } from '../credits';
import { findTemplate } from '../templates';
import { makeReport } from './making';
import type { ReportRow } from './tables';

/** Expenses that the scope cannot tell apart are counted together, and only in a project that has enough to matter. */
async function hasTooManyLines(db: Database, { projectId, scope }: ReportOrder): Promise<boolean> {
  const counting = db
    .selectFrom('expenses')
    .select(db.fn.countAll<number>().as('count'))
    .where('projectId', '=', projectId);
  if ((await counting.executeTakeFirstOrThrow()).count <= MAX_REPORT_LINES) return false;
  const groups = await counting.select(SCOPED_FIELDS).groupBy(SCOPED_FIELDS).execute();
  return groups.filter(inScope(scope)).reduce((lines, { count }) => lines + count, 0) > MAX_REPORT_LINES;
}

async function templateNameFor(db: Database, { projectId, templateId }: ReportOrder): Promise<string | null> {
  if (!templateId) return null;
  const template = await findTemplate(db, { projectId, templateId });
  if (!template) throw new Refused<ReportFailure>(404, 'template_missing');
  if (!template.confirmed) throw new Refused<ReportFailure>(409, 'template_unconfirmed');
  return template.name;
}

const contentOf = ({ projectId, templateId, scope }: ReportOrder | ReportRow) => ({ projectId, templateId, scope });

/** Queues a report, or answers with the one that this order, or its twin from another device, has already begun. */
export function placeOrder({ db, now }: Services, user: User, order: ReportOrder): Promise<ReportRow> {
  const { orderId = randomUUID(), projectId } = order;
  return db.transaction().execute(async (tx) => {
    await lockPayer(tx, user.id);
    const own = tx.selectFrom('reports').selectAll().where('orderedBy', '=', user.id);

    const known = await own
      .where('projectId', '=', projectId)
      .where(sql<boolean>`${orderId} = any(order_ids)`)
      .executeTakeFirst();
    if (known) return known;

    const underWay = await own.where('state', 'in', REPORT_STEPS).execute();
    const twin = underWay.find((report) => isDeepStrictEqual(contentOf(report), contentOf(order)));
    if (twin) {
      const orderIds = [...twin.orderIds, orderId];
      await tx.updateTable('reports').set({ orderIds }).where('id', '=', twin.id).execute();
      return twin;
    }

    const templateName = await templateNameFor(tx, order);
    if ((await creditBalance(tx, user.id)) <= underWay.length) throw new Refused<ReportFailure>(402, 'no_credits');
    if (await hasTooManyLines(tx, order)) throw new Refused<ReportFailure>(422, 'too_many_lines');

    const id = randomUUID();
    const ordering = { orderIds: [orderId], orderedBy: user.id, language: user.language, createdAt: now() };
    await makeReport.enqueue(tx, { projectId, reportId: id });
    return tx
      .insertInto('reports')
      .values({ id, templateName, ...contentOf(order), ...ordering })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
