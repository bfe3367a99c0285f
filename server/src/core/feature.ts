import type { Ports } from '../ports';
import type { Database } from './database';
import type { Route } from './http/route';
import type { JobHandler } from './jobs';
import type { Mailer } from './mail';
import type { RateLimit } from './rate-limit';

export interface ServerSettings {
  databaseUrl: string;
  /** Where people reach the server, with no slash at its end. Mailed links start with it. */
  publicUrl: string;
  /** Every signing and encryption key is derived from it. */
  secret: string;
  /** The addresses of the proxies whose word on a caller's address is taken. */
  trustedProxies?: string[];
  /** How many expenses, advances and closings one sync reply holds. */
  rowsPerReply?: number;
  browserSentryDsn?: string;
}

/** What a feature may ask for. It takes only what it needs. */
export interface Services extends Ports {
  db: Database;
  mailer: Mailer;
  rateLimit: RateLimit;
  settings: ServerSettings;
}

export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
}
