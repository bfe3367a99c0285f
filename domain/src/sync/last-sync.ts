import * as z from 'zod';
import { endpoint } from '../api';
import { Instant } from '../calendar';
import { Id } from '../text';

export const getLastSync = endpoint({
  method: 'GET',
  path: '/projects/:projectId/memberships/:membershipId/last-sync',
  summary: 'For an owner: when a member last synced, to the minute',
  params: z.object({ projectId: Id, membershipId: Id }),
  /** Null for someone who has no account, or is not in the project now. */
  reply: z.object({ syncedAt: Instant.nullable() }),
});
