import type { FastifyInstance } from 'fastify';
import type { Database } from '../../src/core/database';
import type { MailOutbox } from '../stand-ins';
import { creditPages } from './credits';
import { mailPages } from './mail';

export async function devPages(
  http: FastifyInstance,
  { db, outbox }: { db: Database; outbox: MailOutbox },
): Promise<void> {
  http.addHook('onRoute', (route) => {
    route.schema = { hide: true };
  });
  http.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, form, done) =>
    done(null, Object.fromEntries(new URLSearchParams(form))),
  );

  for (const path of ['/dev', '/dev/']) http.get(path, (_, reply) => reply.redirect('/dev/mail'));
  mailPages(http, outbox);
  creditPages(http, db);
}
