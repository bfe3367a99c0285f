import { setTimeout } from 'node:timers/promises';
import { answers503, cuts, fallsSilent, losesReplyTo, passes } from '../../server/test/relay';

const OUTAGE_MS = 5000;

async function outage(relay, mishap) {
  relay.fromNowOn(mishap);
  await setTimeout(OUTAGE_MS);
  relay.fromNowOn(passes);
}

async function kill(server) {
  await server.busy();
  await server.kill();
  return () => server.start();
}

/** As when its machine loses power: its connections stay open, and say nothing more. */
function freeze(server) {
  server.signal('SIGSTOP');
  return () => server.signal('SIGCONT');
}

async function freezeHoldingALock({ database, query }, server) {
  for (;;) {
    await new Promise((resolve) =>
      database.fromNowOn((piece) => {
        passes(piece);
        if (piece.bytes.includes('pg_advisory_xact_lock')) resolve();
      }),
    );
    const thaw = freeze(server);
    await setTimeout(20);
    const held = await query(
      `select from pg_locks join pg_stat_activity using (pid)
       where datname = current_database() and application_name = $1 and locktype = 'advisory' and granted`,
      server.name,
    );
    if (held.length > 0) return thaw;
    thaw();
  }
}

async function endConnections({ query }) {
  for (const end = Date.now() + OUTAGE_MS; Date.now() < end; await setTimeout(200)) {
    await query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name ~ '^(API|Worker) '`);
  }
}

/** By name. Recovery is timed from when a fault resolves, and the process that it took out is put back only afterwards. */
export function faultsOf(cluster) {
  const { apis, workers, database, store } = cluster;
  return {
    'PostgreSQL ends every connection': () => endConnections(cluster),
    'PostgreSQL is out of reach': () => outage(database, cuts),
    'Replies to commits are lost': () => outage(database, losesReplyTo(/\bcommit\b/)),
    'Replies to taking a job are lost': () => outage(database, losesReplyTo(/get_job/)),
    'Replies to ending a job are lost': () => outage(database, losesReplyTo(/(complete|fail)_job/)),
    'The store answers 503': () => outage(store, answers503),
    'The store is out of reach': () => outage(store, cuts),
    'The store falls silent': () => outage(store, fallsSilent),
    'Replies to storing a file are lost': () => outage(store, losesReplyTo(/^PUT /)),
    // Last, so that each process must carry on alone after all of the above.
    'API 2 freezes with a lock': () => freezeHoldingALock(cluster, apis[1]),
    'Worker 2 freezes with a job': () => workers[1].busy().then(() => freeze(workers[1])),
    ...Object.fromEntries([...apis, ...workers].map((server) => [`${server.name} is killed`, () => kill(server)])),
  };
}
