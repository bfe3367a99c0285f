import { isOwner, type Membership } from '@set-defteri/domain/books';
import { Conflict, getHistory, HISTORY_LENGTH, type HistoryEntry } from '@set-defteri/domain/history';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { openTo, requireMember, ROW_TABLES, type RowTable } from '../../core/commands';
import type { Feature, Services } from '../../core/feature';
import { notFound, route } from '../../core/http';

/** A device could give its own advance the id of a teammate's expense, so each kind of row opens only its own commands. */
const TYPES_ABOUT: Record<RowTable, string[]> = {
  memberships: ['project.%', 'crew.%', 'invitation.%'],
  closings: ['closing.%'],
  advances: ['advance.%'],
  expenses: ['expense.%'],
};

/** Someone else's address may have been invited onto a member's row before their own. */
const isReadableBy =
  (me: Membership) =>
  ({ intent }: HistoryEntry) =>
    isOwner(me) || intent?.type !== 'invitation.send' || intent.email === me.email;

export const history = ({ db }: Services): Feature => ({
  routes: [
    route(getHistory, async ({ user, params: { projectId, subjectId } }) => {
      const me = await requireMember(db, projectId, user.id);
      const lookups = ROW_TABLES.map(
        (table) => sql`select ${sql.lit(table)} as kind from ${sql.table(table)}
          where project_id = ${projectId} and id = ${subjectId} and ${openTo(me, table)}`,
      );
      const { rows } = await sql<{ kind: RowTable }>`${sql.join(lookups, sql` union all `)}`.execute(db);
      if (rows.length === 0) throw notFound();

      const newestFirst = await db
        .selectFrom('commands')
        .select(['id', 'membershipId', 'madeAt', 'receivedAt', 'intent', 'refusal as conflict'])
        .where((command) => command.and({ projectId, subjectId }))
        .where(sql<SqlBool>`type like any(${rows.flatMap(({ kind }) => TYPES_ABOUT[kind])})`)
        .where(sql<SqlBool>`(refusal is null or type = 'expense.save' and refusal = any(${Conflict.options}))`)
        .orderBy('number', 'desc')
        .limit(HISTORY_LENGTH)
        .$narrowType<{ membershipId: NotNull; conflict: Conflict | null }>()
        .execute();
      return newestFirst.filter(isReadableBy(me)).reverse();
    }),
  ],
});
