import * as z from 'zod';
import { OpeningIntent, StepIntent } from '../advances';
import { Instant } from '../calendar';
import { ClosingIntent } from '../closings';
import { ApprovalIntent, EntryIntent } from '../expenses';
import { CreateProject, ProjectIntent } from '../projects';
import { AnswerInvitation, CrewIntent, InvitationIntent } from '../team';
import { Id } from '../text';

/** Everything that a person can do to a project's books. */
export const Intent = z.discriminatedUnion('type', [
  CreateProject,
  ProjectIntent,
  CrewIntent,
  InvitationIntent,
  AnswerInvitation,
  EntryIntent,
  ApprovalIntent,
  OpeningIntent,
  StepIntent,
  ClosingIntent,
]);
export type Intent = z.infer<typeof Intent>;

/** The device makes the id, so that sending a command twice does it once. */
export const Command = z.object({ id: Id, projectId: Id, madeAt: Instant, intent: Intent });
export type Command = z.infer<typeof Command>;
