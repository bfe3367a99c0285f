import type { Receipt } from '@set-defteri/domain/books';
import type { Instant } from '@set-defteri/domain/calendar';
import { Unreadable, type Reading, type ScanResult } from '@set-defteri/domain/scans';

const RETRY_AFTER_MS = [30_000, 60_000, 120_000];

type Stage =
  /** On this device only, or waiting to be read again. */
  | { state: 'queued' }
  | { state: 'processing' }
  | { state: 'ready'; reading: Reading }
  /** `retryAt` is null once only the person can have it tried again. */
  | { state: 'failed'; problem: string; retryAt: Instant | null };

/** A scanned file on its way to becoming an expense. */
export type Draft = Stage & {
  /** Also the id of that expense, so that no draft can become two. */
  id: string;
  projectId: string;
  batchId: string;
  receipt: Receipt;
  createdAt: Instant;
  /** Whether the server has its file. */
  sent: boolean;
  failures: number;
};

function movedTo({ id, projectId, batchId, receipt, createdAt, sent, failures }: Draft, stage: Stage): Draft {
  return { id, projectId, batchId, receipt, createdAt, sent, failures, ...stage };
}

export const queued = (draft: Draft): Draft => movedTo(draft, { state: 'queued' });

export const handedIn = (draft: Draft): Draft => movedTo({ ...draft, sent: true }, { state: 'processing' });

/** A file that is itself at fault is not tried again unasked. */
export function failed(draft: Draft, problem: string, now: Instant): Draft {
  const waitMs = Unreadable.safeParse(problem).success ? undefined : RETRY_AFTER_MS[draft.failures];
  const retryAt = waitMs === undefined ? null : now + waitMs;
  return movedTo({ ...draft, failures: draft.failures + 1 }, { state: 'failed', problem, retryAt });
}

/** With no result, the server has lost or swept the file. */
export function answered(draft: Draft, result: ScanResult | undefined, now: Instant): Draft {
  if (!result) return queued({ ...draft, sent: false });
  return result.state === 'failed' ? failed(draft, result.problem, now) : movedTo(draft, result);
}

export const retryTimeOf = (draft: Draft): number => (draft.state === 'failed' && draft.retryAt) || Infinity;

export const isUnderWay = ({ state }: Draft): boolean => state === 'queued' || state === 'processing';
