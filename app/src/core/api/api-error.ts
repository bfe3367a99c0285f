import type { CommonFailure, Failure } from '@set-defteri/domain/api';

/** `offline` is any request that got no answer. A feature's own codes are listed beside its endpoints. */
export type FailureCode = CommonFailure | 'offline' | (string & {});

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: FailureCode;
  /** For `request_invalid`: a code for each bad field. */
  readonly fields: Record<string, string>;
  /** Null where the server did not answer. */
  readonly status: number | null;

  constructor({ code, fields = {} }: Failure, status: number | null = null) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

export const failureCode = (error: unknown): FailureCode => (error instanceof ApiError ? error.code : 'server_error');
