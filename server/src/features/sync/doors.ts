import { randomUUID } from 'node:crypto';
import type { Actor, Refusal } from '@set-defteri/domain/books';
import { Intent } from '@set-defteri/domain/commands';
import { moveAdvance, sendInvitation } from '@set-defteri/domain/sync';
import { openTo, requireMember, requireOwner, type Bookkeeper } from '../../core/commands';
import type { Services } from '../../core/feature';
import { notFound, Refused, route, type Route } from '../../core/http';

const STEP_TO = {
  approved: 'advance.approve',
  rejected: 'advance.reject',
  sent: 'advance.send',
  received: 'advance.receive',
  declined: 'advance.decline',
  cancelled: 'advance.cancel',
} as const;

/** Any other refusal is a conflict with the state of the books. */
const STATUS_OF: Partial<Record<Refusal, number>> = { not_allowed: 403, not_found: 404, rate_limited: 429 };

export function doors({ db, now }: Pick<Services, 'db' | 'now'>, books: Bookkeeper): Route[] {
  async function run(actor: Actor, projectId: string, intent: Intent, id: string = randomUUID()): Promise<void> {
    const [result] = await books.run(actor, [{ id, projectId, madeAt: now(), intent }]);
    if (result?.refusal) throw new Refused<Refusal>(STATUS_OF[result.refusal] ?? 409, result.refusal);
  }

  async function projectHolding(advanceId: string, userId: string): Promise<string> {
    const [only, second] = await db
      .selectFrom('memberships')
      .innerJoin('advances', 'advances.projectId', 'memberships.projectId')
      .select('advances.projectId')
      .where((row) => row.and({ userId, status: 'active', 'advances.id': advanceId }))
      .execute();
    if (!only) throw notFound();
    // Devices make the ids, so two projects can hold the same one. Money never moves on a guess.
    if (second) throw new Refused<Refusal>(409, 'already_exists');
    return only.projectId;
  }

  return [
    route(sendInvitation, async ({ user, body: { projectId, email, membershipId = randomUUID(), commandId } }) => {
      await requireOwner(db, projectId, user.id);
      await run(user, projectId, { type: 'invitation.send', membershipId, email }, commandId);
      const invited = db.selectFrom('memberships').where((row) => row.and({ projectId, email }));
      return invited.selectAll().executeTakeFirstOrThrow(notFound);
    }),

    route(moveAdvance, async ({ user, params: { id }, body: { state, reason, commandId } }) => {
      const projectId = await projectHolding(id, user.id);
      const me = await requireMember(db, projectId, user.id);
      await run(user, projectId, Intent.parse({ type: STEP_TO[state], advanceId: id, reason }), commandId);
      const moved = db.selectFrom('advances').where((row) => row.and({ projectId, id }));
      return moved.where(openTo(me, 'advances')).selectAll().executeTakeFirstOrThrow(notFound);
    }),
  ];
}
