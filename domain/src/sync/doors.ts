import * as z from 'zod';
import { endpoint } from '../api';
import { Advance, AdvanceState, Membership } from '../books';
import { Email, Id, optionalText } from '../text';

// Single commands for other programs. A refusal comes as the error's code, and a repeated `commandId` acts once.

export const sendInvitation = endpoint({
  method: 'POST',
  path: '/invites',
  summary: 'Invite an address to a project, or onto the membership of crew added by name',
  body: z.object({ projectId: Id, email: Email, membershipId: Id.optional(), commandId: Id.optional() }),
  reply: Membership,
});

export const moveAdvance = endpoint({
  method: 'PATCH',
  path: '/advances/:id',
  summary: 'Take an advance to its next state',
  params: z.object({ id: Id }),
  // Strict, because passing over an `amount` would approve more than the caller meant.
  body: z
    .strictObject({
      state: AdvanceState.exclude(['requested']),
      reason: optionalText(500).default(''),
      commandId: Id.optional(),
    })
    .refine(({ state, reason }) => state !== 'cancelled' || reason !== '', { path: ['reason'], error: 'required' }),
  reply: Advance,
});
