import * as z from 'zod';

const Code = z.union([z.int(), z.string().regex(/^\w{1,40}$/)]);
const Coded = z.union([z.object({ code: Code }), z.object({ status: Code })]);

export interface ErrorOutline {
  type: string;
  /** Such as `ECONNREFUSED`, PostgreSQL's `23505` or an HTTP status. */
  code: string | undefined;
  /** The stack's frames, one a line. */
  stack: string;
}

/** All of an error that may leave the process. Its message and its fields may quote a receipt or hold a token. */
export function outlineError(error: unknown): ErrorOutline {
  const code = Object.values(Coded.safeParse(error).data ?? {})[0]?.toString();
  if (!(error instanceof Error)) return { type: typeof error, code, stack: '' };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return { type: error.constructor.name, code, stack: lines.filter((line) => line.startsWith('    at ')).join('\n') };
}
