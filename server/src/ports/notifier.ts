import type { PushMessage, PushService } from '@set-defteri/domain/push';

export type PushOutcome = 'sent' | 'token_dead' | { retryInSeconds: number };

/** Reaches a closed app. The notifications table stays the record, so a lost push loses nothing. */
export interface Notifier {
  push(token: string, message: PushMessage): Promise<PushOutcome>;
}

export type Notifiers = Partial<Record<PushService, Notifier>>;
