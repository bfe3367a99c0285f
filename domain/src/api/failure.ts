import * as z from 'zod';

/** The body of every error reply. The app words `code` in the user's language. */
export const Failure = z.object({
  code: z.string(),
  /** For `request_invalid`: a code for each bad field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type Failure = z.infer<typeof Failure>;

/** What any route may answer. A feature lists its own codes beside its endpoints. */
export type CommonFailure =
  | 'request_invalid'
  | 'request_too_large'
  | 'session_expired'
  | 'not_allowed'
  | 'not_found'
  | 'rate_limited'
  | 'server_error';
