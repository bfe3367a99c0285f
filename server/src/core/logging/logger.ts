import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import { outlineError } from './outline-error';

function errorIn(subject: unknown): Error | undefined {
  const candidate = subject instanceof Object && 'err' in subject ? subject.err : subject;
  return candidate instanceof Error ? candidate : undefined;
}

/** JSON lines that hold nothing a person typed or was sent: a request shows as its route, and an error as its outline. */
export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: outlineError,
        req: ({ method, routeOptions }: Partial<FastifyRequest>) => ({ method, route: routeOptions?.url }),
      },
      hooks: {
        // pino and Fastify both use an error's message as the line's own.
        logMethod(line, write) {
          const err = errorIn(line[0]);
          const quotesError = err && (line[1] === undefined || line[1] === err.message);
          write.apply(this, quotesError ? [{ err }, 'An error occurred'] : line);
        },
      },
    },
    destination,
  );
