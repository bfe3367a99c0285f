import * as z from 'zod';

/** A problem for each bad field, by its path: a code where a person could have typed it, and otherwise a sentence. */
export const FieldProblems = z.record(z.string(), z.string());
export type FieldProblems = z.infer<typeof FieldProblems>;

/** Reversed, so that a field's first problem is the one that stays. */
export const fieldProblemsOf = (issues: { path: PropertyKey[]; message: string }[] = []): FieldProblems =>
  Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());

/** The body of every error reply. The app words `code` in the user's language. */
export const Failure = z.object({
  code: z.string(),
  /** For `request_invalid`. */
  fields: FieldProblems.optional(),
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
