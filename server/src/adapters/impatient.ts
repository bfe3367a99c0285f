import type http from 'node:http';

type Transport = Pick<typeof http, 'request'>;

/** Makes requests that fail once the other side has been silent for so long, before its reply or in the middle of it. */
export function impatient(transport: Transport, silenceMs: number): Transport {
  function request(options: http.RequestOptions, onReply: (reply: http.IncomingMessage) => void) {
    let reply: http.IncomingMessage | undefined;
    const call = transport.request(options, (begun) => onReply((reply = begun)));

    return call.once('socket', (socket) => {
      function onSilence() {
        // With bytes still to be read, the slow side is our own reader: a phone with a weak signal.
        if (reply?.readableLength) socket.setTimeout(silenceMs);
        else call.destroy(Object.assign(new Error('The other side fell silent'), { code: 'ETIMEDOUT' }));
      }
      socket.setTimeout(silenceMs).on('timeout', onSilence);
      call.once('close', () => socket.off('timeout', onSilence));
    });
  }
  return { request } as Transport;
}
