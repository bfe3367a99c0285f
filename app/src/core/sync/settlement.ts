import type { Expense } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import { subjectOf, type Command, type Intent } from '@set-defteri/domain/commands';
import { resave } from '@set-defteri/domain/expenses';
import { correctedTime, type SyncReply } from '@set-defteri/domain/sync';
import {
  isRefused,
  isUnconfirmed,
  movedTo,
  orderAfter,
  photoOf,
  rowIdOf,
  type Entry,
  type Shelved,
  type Stage,
} from '../store';
import { copiesOf, copyKey, copyOfExpense, isLost, shelved, type Copy, type Lookup } from './own-rows';

export type NewCommand = (projectId: string, intent: Intent) => Command;

export const awaitedPhotoOf = ({ deleted, receiptState, receipt }: Expense): string | null =>
  receipt && receiptState === 'awaited' && !deleted ? receipt.hash : null;

const owesOnlyItsPhoto = (entry: Entry) =>
  entry.stage === 'uploading' || entry.stage === 'uploaded' || (isRefused(entry) && entry.problem === 'photo_refused');

const isDeletion = ({ type }: Intent) => type === 'expense.delete' || type === 'advance.delete';

/** Works out what one reply does to the outbox and to the copies of own rows, and writes nothing. */
export class Settlement {
  readonly outbox = new Map<string, Entry | null>();
  readonly copies = new Map<string, Shelved<Copy> | null>();
  private readonly accepted: Entry[] = [];
  private readonly entriesByRow = new Map<string | null, Entry[]>();
  private readonly offers: Entry[];
  private readonly uploaded: Entry[];
  private nextOrder: number;

  constructor(
    before: Entry[],
    uploadedIds: Set<string>,
    private readonly reply: SyncReply,
    private readonly deviceTime: Instant,
    private readonly newCommand: NewCommand,
  ) {
    for (const entry of before) this.entriesByRow.set(rowIdOf(entry), [...this.about(entry.command.intent), entry]);
    this.offers = before.filter((entry) => isRefused(entry) && entry.problem === 'server_restored');
    this.uploaded = before.filter(({ command }) => uploadedIds.has(command.id));
    this.nextOrder = orderAfter(before);

    const refusals = new Map(reply.results.map(({ id, refusal }) => [id, refusal]));
    for (const entry of before.filter(isUnconfirmed)) {
      const { id, projectId, intent } = entry.command;
      const refusal = refusals.get(id);
      if (refusal === undefined) continue;
      if (refusal === null) {
        this.accepted.push(entry);
        this.move(entry, { stage: 'accepted' });
      } else if (refusal === 'not_found' && isDeletion(intent)) {
        this.move(entry, null);
        this.copies.set(copyKey(projectId, intent), null);
      } else {
        // Nobody need look at values that they have since replaced.
        const replaced = this.about(intent).some((other) => isUnconfirmed(other) && other.order > entry.order);
        this.move(entry, replaced ? null : { stage: 'refused', problem: refusal });
      }
    }
  }

  keep(projectId: string, copy: Copy): void {
    const key = copyKey(projectId, copy.intent);
    if (this.copies.get(key) !== null) this.copies.set(key, shelved(copy, this.reply.serverTime));
  }

  /** No more of the project's rows are to come, so what this reply accepted is done but for its photo. */
  finish(projectId: string, confirmed: Lookup): void {
    for (const entry of this.uploaded.filter(({ command }) => command.projectId === projectId)) {
      const expense = confirmed('expenses', rowIdOf(entry));
      const wasRestored = expense && awaitedPhotoOf(expense) === photoOf(entry.command.intent);
      this.move(entry, wasRestored ? { stage: 'uploading' } : null);
    }

    for (const entry of this.accepted.filter(({ command }) => command.projectId === projectId)) {
      const { intent } = entry.command;
      const { serverTime } = this.reply;
      const expense = confirmed('expenses', rowIdOf(entry));
      const madeAt = correctedTime(entry.command.madeAt, this.deviceTime, serverTime);
      this.copies.set(
        copyKey(projectId, intent),
        shelved(expense ? copyOfExpense(expense) : { intent, madeAt }, serverTime),
      );

      const uploads = expense ? awaitedPhotoOf(expense) === photoOf(intent) : photoOf(intent) !== undefined;
      if (uploads) this.dropUploads(intent);
      this.move(entry, uploads ? { stage: 'uploading' } : null);
    }
  }

  /** The project's copies as they will be after this reply, oldest first. */
  copiesAfter(projectId: string, onDisk: Map<string, Shelved<Copy>>): Copy[] {
    return [...new Map([...onDisk, ...this.copies])]
      .flatMap(([key, record]) => (record && key.startsWith(copiesOf(projectId)) ? record.value : []))
      .sort((a, b) => a.madeAt - b.madeAt);
  }

  offerIfLost(projectId: string, copy: Copy, confirmed: Lookup): void {
    const { intent } = copy;
    if (this.about(intent).some(isUnconfirmed) || !isLost(copy, confirmed)) return;
    if (intent.type === 'expense.save' && !confirmed('expenses', intent.expenseId)) this.dropUploads(intent);
    this.add(projectId, intent, { stage: 'refused', problem: 'server_restored' });
    this.copies.set(copyKey(projectId, intent), null);
  }

  /** Takes back the offer of a row that has turned up, as when the person resent it from another device. */
  withdrawOffers(projectId: string, confirmed: Lookup): void {
    for (const offer of this.offers.filter(({ command }) => command.projectId === projectId)) {
      const { intent } = offer.command;
      if (isLost({ intent, madeAt: Infinity }, confirmed)) continue;
      this.move(offer, null);
      const madeAt = confirmed('expenses', rowIdOf(offer))?.editedAt ?? 0;
      if (!this.copies.has(copyKey(projectId, intent))) this.keep(projectId, { intent, madeAt });
    }
  }

  /** A restore, or an edit from another device, can leave an expense awaiting a photo that only this one has. */
  supplyPhoto(projectId: string, expense: Expense): void {
    const intent = resave(expense);
    this.dropUploads(intent);
    this.add(projectId, intent, { stage: 'uploading' });
  }

  private about(intent: Intent): Entry[] {
    return this.entriesByRow.get(subjectOf(intent)) ?? [];
  }

  private add(projectId: string, intent: Intent, stage: Stage): void {
    this.move({ command: this.newCommand(projectId, intent), order: this.nextOrder++, ...stage }, stage);
  }

  private dropUploads(intent: Intent): void {
    for (const entry of this.about(intent).filter(owesOnlyItsPhoto))
      if (photoOf(entry.command.intent) === photoOf(intent)) this.move(entry, null);
  }

  private move(entry: Entry, stage: Stage | null): void {
    const { id, intent } = entry.command;
    const next = stage && movedTo(entry, stage);
    const others = this.about(intent).filter(({ command }) => command.id !== id);
    this.entriesByRow.set(rowIdOf(entry), next ? [...others, next] : others);
    this.outbox.set(id, next);
  }
}
