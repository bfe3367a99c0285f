import * as z from 'zod';
import { User } from '../accounts';
import { endpoint, FieldProblems, fieldProblemsOf } from '../api';
import { Changes, Expense, Refusal } from '../books';
import { Instant } from '../calendar';
import { Command, Intent } from '../commands';
import { Notification } from '../notifications';
import { Totals } from '../projects';
import { Invitation } from '../team';
import { Id } from '../text';

export const MAX_COMMANDS = 500;
export const REQUEST_TIMEOUT_MS = 15_000;

/** Only the server reads it. It holds a place in the project's changes, that commit's stamp, and the role that saw it. */
const Cursor = z.string().max(300);

/** A command whose intent does not parse is refused by itself, so that it never blocks the others. */
const InvalidCommand = Command.extend({ intent: z.unknown().optional() })
  .describe('Any other intent is refused as command_invalid')
  .transform(({ intent, ...command }) => ({
    ...command,
    intent: null,
    fields: fieldProblemsOf(Intent.safeParse(intent).error?.issues),
  }));

export const SyncRequest = z.object({
  /** The device's clock now, from which the server corrects each command's `madeAt`. */
  deviceTime: Instant.optional(),
  commands: z
    .array(z.union([Command, InvalidCommand]))
    .max(MAX_COMMANDS, 'too_many_commands')
    .default([]),
  /** By project id. A project without one is sent from its start. */
  cursors: z.record(Id, Cursor).default({}),
  inboxCursor: Cursor.nullable().default(null),
  /** Asks for `expenseColumns`, which is half the text of rows. `inRows` turns them back. */
  expensesByColumn: z.boolean().optional(),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

export const CommandResult = z.object({
  id: Id,
  refusal: Refusal.nullable(),
  /** For an intent that did not parse. */
  fields: FieldProblems.optional(),
});
export type CommandResult = z.infer<typeof CommandResult>;

export const ProjectPage = z.object({
  projectId: Id,
  /** Why the device's cursor was set aside and this page starts from zero. */
  restart: z.enum(['role_changed', 'server_restored']).nullable(),
  /** A page from zero always holds the project and its whole crew, so that entry works while the rest arrives. */
  changes: Changes,
  /** In place of `changes.expenses`, where the request asked: each field with its value in every expense. */
  expenseColumns: z.record(Expense.keyof(), z.array(z.unknown())).optional(),
  totals: Totals,
  cursor: Cursor,
  /** Rows still to come after this page. */
  remaining: z.int(),
});
export type ProjectPage = z.infer<typeof ProjectPage>;

export const Account = z.object({
  user: User,
  credits: z.int(),
  driveConnected: z.boolean(),
  invitations: z.array(Invitation),
});
export type Account = z.infer<typeof Account>;

export const SyncReply = z.object({
  serverTime: Instant,
  results: z.array(CommandResult),
  /** Every project that the person is in now. */
  projectIds: z.array(Id),
  /** Projects among the cursors that the person is out of because a restored backup lost them, or their place in them. */
  forgottenProjectIds: z.array(Id),
  /** One for each project that has changed since its cursor. */
  pages: z.array(ProjectPage),
  account: Account,
  /** The whole inbox, newest first, or null where it has not changed since its cursor. */
  inbox: z.object({ cursor: Cursor, notifications: z.array(Notification) }).nullable(),
});
export type SyncReply = z.infer<typeof SyncReply>;

export const sync = endpoint({
  method: 'POST',
  path: '/sync',
  summary: 'Run commands, and fetch what changed since the cursors',
  body: SyncRequest,
  reply: SyncReply,
});

/** When a command was made, by the server's clock, however wrong the device's is. */
export const correctedTime = (madeAt: Instant, deviceTime: Instant, now: Instant): Instant =>
  Math.max(0, Math.min(now, madeAt + now - deviceTime));
