import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

/** Time for the far side to act on the last request of a connection that has been cut. */
const LINGER_MS = 300;

// A mishap gets each piece that a client sends, in place of the service.

export const passes = ({ bytes, service }) => service.write(bytes);

export const cuts = ({ client }) => client.destroy();

export const fallsSilent = ({ client }) => client.removeAllListeners('data');

export const answers503 = ({ client }) =>
  fallsSilent({ client }).end('HTTP/1.1 503 Service Unavailable\r\ncontent-length: 0\r\nconnection: close\r\n\r\n');

/** The service does what it was asked, and the client never hears so. */
export const losesReplyTo =
  (request, onLoss = () => {}) =>
  (piece) => {
    passes(piece);
    if (request.test(piece.bytes.toString('latin1'))) {
      piece.service.unpipe();
      piece.service.once('data', () => onLoss(cuts(piece))).resume();
    }
  };

/** Stands in the way to a service, where a network would. */
export async function startRelay(serviceAddress) {
  let mishap = passes;
  const relay = createServer({ noDelay: true }, (client) => {
    const service = connect({ ...serviceAddress, noDelay: true });
    for (const socket of [client, service]) socket.on('error', () => socket.destroy());
    client.on('data', (bytes) => mishap({ bytes, client, service }));
    client.on('close', () => setTimeout(LINGER_MS).then(() => service.destroy()));
    service.on('close', () => client.end()).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  return { port: relay.address().port, fromNowOn: (next) => void (mishap = next) };
}

/** `url` reaches the same database through the relay. */
export async function startDatabaseRelay(connectionString) {
  const { host, port } = new pg.Client({ connectionString });
  const relay = await startRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = Object.assign(new URL(connectionString), { host: `127.0.0.1:${relay.port}` });
  url.searchParams.delete('host');
  return { ...relay, url: url.href };
}
