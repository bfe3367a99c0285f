import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import type { Database } from '../../src/core/database';
import type { MailOutbox } from '../stand-ins';
import { creditPages } from './credits';
import { mailPages } from './mail';

interface Shown {
  db: Database;
  outbox: MailOutbox;
  /** The routes of the stand-ins that are servers themselves, by their path below /dev/. */
  mounted: Record<string, FastifyPluginAsync>;
}

export async function devPages(http: FastifyInstance, { db, outbox, mounted }: Shown): Promise<void> {
  http.addHook('onRoute', (route) => {
    route.schema = { hide: true };
  });
  for (const [name, routes] of Object.entries(mounted)) await http.register(routes, { prefix: `/dev/${name}` });

  http.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, form, done) =>
    done(null, Object.fromEntries(new URLSearchParams(form))),
  );
  for (const path of ['/dev', '/dev/']) http.get(path, (_, reply) => reply.redirect('/dev/mail'));
  mailPages(http, outbox);
  creditPages(http, db);
}
