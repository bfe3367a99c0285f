import type { Instant } from '@set-defteri/domain/calendar';
import type { Logger } from 'pino';
import type { Drive } from './drive';
import type { FileStore } from './file-store';
import type { MailSender } from './mail-sender';
import type { Monitor } from './monitor';
import type { Notifiers } from './notifier';
import type { Stores } from './purchase-verifier';
import type { ReceiptReader } from './receipt-reader';

/** The outside world, as an entry point hands it in. */
export interface Ports {
  files: FileStore;
  mail: MailSender;
  reader: ReceiptReader;
  monitor: Monitor;
  log: Logger;
  now: () => Instant;
  drive?: Drive;
  stores?: Stores;
  notifiers?: Notifiers;
}
