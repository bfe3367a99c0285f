import { fieldProblemsOf, type CommonFailure, type Failure } from '@set-defteri/domain/api';
import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** Thrown by a route to answer with a code that the app words. */
export class Refused<Code extends string = CommonFailure> extends Error {
  constructor(
    readonly status: number,
    readonly code: NoInfer<Code>,
  ) {
    super(code);
  }
}

export const notFound = () => new Refused(404, 'not_found');

/** Null where the fault is the server's own. */
export function failureOf(error: FastifyError): { status: number; failure: Failure } | null {
  if (error instanceof Refused) return { status: error.status, failure: { code: error.code } };
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.split('/').slice(1),
      message,
    }));
    return { status: 400, failure: { code: 'request_invalid', fields: fieldProblemsOf(issues) } };
  }
  const { statusCode: status = 500 } = error;
  if (status >= 500) return null;
  return { status, failure: { code: status === 413 ? 'request_too_large' : 'request_invalid' } };
}
