import { hash, randomUUID } from 'node:crypto';
import {
  NEW_PROJECT,
  type Books,
  type Expense,
  type ExpenseFields,
  type ProjectSettings,
} from '@set-defteri/domain/books';
import { dayOf } from '@set-defteri/domain/calendar';
import type { Intent } from '@set-defteri/domain/commands';
import { plainExpense } from '@set-defteri/domain/expenses';
import { lira, type Kurus } from '@set-defteri/domain/money';
import { uploadReceipt } from '@set-defteri/domain/receipts';
import type { Person } from './person';

/** Left out, it is a meal of 1,200 lira at 20%, paid today from the member's own pocket or from `advanceId`. */
export interface Spending extends Partial<ExpenseFields> {
  vatRate?: number;
  /** A JPEG or a PDF. */
  file?: Buffer;
  asDraft?: boolean;
  /** For an owner who enters for someone else. */
  membershipId?: string;
}

/** A person's place in one project. */
export interface Member {
  projectId: string;
  membershipId: string;
  /** Throws at a refusal. Answers with the books as this member then sees them, so with no intent it only reads. */
  run(...intents: Intent[]): Promise<Books>;
  addExpense(spending?: Spending): Promise<Expense>;
  /** Answers with the advance's id. */
  giveAdvance(to: { membershipId: string }, amount: Kurus, reason?: string): Promise<string>;
  /** Answers with the invited membership's id. */
  invite(email: string): Promise<string>;
  /** Invites the person, who accepts. */
  addToCrew(person: Person): Promise<Member>;
}

const receiptOf = (file: Buffer) =>
  ({
    hash: hash('sha256', file),
    mediaType: file.toString('latin1', 0, 4) === '%PDF' ? 'application/pdf' : 'image/jpeg',
  }) as const;

function fieldsOf({ amount = lira(1200), vatRate = 20, file, ...given }: Spending): ExpenseFields {
  return {
    ...plainExpense(amount, vatRate, 'meals', dayOf(Date.now())),
    ...(given.advanceId && { paidFrom: 'advance' }),
    ...(file && { receipt: receiptOf(file) }),
    ...given,
  };
}

function memberOf(person: Person, projectId: string, ownId: string): Member {
  const member: Member = {
    projectId,
    membershipId: ownId,
    run: (...intents) => person.run(projectId, intents),

    async addExpense({ membershipId = ownId, asDraft = false, ...spending } = {}) {
      const [expenseId, fields] = [randomUUID(), fieldsOf(spending)];
      const books = await member.run({
        type: 'expense.save',
        expenseId,
        membershipId,
        baseRevision: null,
        fields,
        asDraft,
      });
      if (spending.file && fields.receipt) {
        await person.call(uploadReceipt, {
          params: { projectId, expenseId, hash: fields.receipt.hash },
          body: spending.file,
        });
      }
      return books.expenses.get(expenseId) as Expense;
    },

    async giveAdvance({ membershipId: toMembershipId }, amount, reason = '') {
      const advanceId = randomUUID();
      await member.run({ type: 'advance.give', advanceId, toMembershipId, amount, reason });
      return advanceId;
    },

    async invite(email) {
      const membershipId = randomUUID();
      await member.run({ type: 'invitation.send', membershipId, email });
      return membershipId;
    },

    async addToCrew(invitee) {
      const [membershipId] = await Promise.all([member.invite(invitee.email), invitee.proveEmail()]);
      await invitee.run(projectId, [{ type: 'invitation.answer', membershipId, accepted: true }]);
      return memberOf(invitee, projectId, membershipId);
    },
  };
  return member;
}

export async function createProject(
  owner: Person,
  { id = randomUUID(), ...given }: Partial<ProjectSettings & { id: string }> = {},
): Promise<Member> {
  const member = memberOf(owner, id, randomUUID());
  const settings: ProjectSettings = {
    ...NEW_PROJECT,
    name: 'Kısa Film',
    totalBudget: lira(100_000),
    driveBackup: false,
    ...given,
  };
  await member.run({ type: 'project.create', membershipId: member.membershipId, settings });
  return member;
}
