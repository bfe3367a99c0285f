import type { Membership } from '@set-defteri/domain/books';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RowTable } from './rows';

const OWN_ROWS: Record<RowTable, (membershipId: string) => RawBuilder<SqlBool>> = {
  memberships: (id) => sql`id = ${id}`,
  closings: (id) => sql`membership_id = ${id}`,
  expenses: (id) => sql`membership_id = ${id}`,
  // What someone once sent as an owner was the production's money, not theirs.
  advances: (id) => sql`(to_membership_id = ${id} or kind = 'handover' and from_membership_id = ${id})`,
};

/** The rows that a person may see whole: all of them for an owner, and their own for a member. */
export const openTo = (me: Pick<Membership, 'id' | 'role'>, table: RowTable): RawBuilder<SqlBool> =>
  me.role === 'owner' ? sql`true` : OWN_ROWS[table](me.id);
