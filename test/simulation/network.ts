import { settle } from '../../app/test/memory-clock';

/** Holds every request and reply until the simulation moves it on. `answer` takes a request to the server. */
export function createNetwork(chance, answer, note) {
  let inFlight = [];

  const fetch = (address, request) =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      // A request that its sender has given up on may still arrive.
      request.signal?.addEventListener('abort', fail);
      inFlight.push({ request: { ...request, address }, resolve, fail });
    });

  async function deliver(message) {
    if (message.reply) message.resolve(message.reply);
    else inFlight.push({ ...message, reply: await answer(message.request) });
  }

  function drop({ request, reply, fail }) {
    note(reply ? 'reply dropped' : 'request dropped');
    // Either the connection breaks, or nothing is heard until the timeout.
    if (!request.signal || chance.happens(0.7)) fail();
  }

  const echoes = [];

  return {
    fetch,

    /** Moves one message, whichever it is, and may lose it on the way. Answers whether there was one. */
    async step(lossRate) {
      await settle();
      const [message] = inFlight.splice(chance.below(inFlight.length), 1);
      if (!message) return false;
      if (!message.reply) echoes.push(message.request);
      if (chance.happens(lossRate)) drop(message);
      else await deliver(message);
      return true;
    },

    /** Delivers some earlier request once more. Nobody hears its reply. */
    async repeat() {
      const request = chance.pick(echoes.filter(({ body }) => !String(body).includes('"commands":[]')));
      if (request) await answer(request);
    },

    /** The server goes down. Only replies that had left it survive. */
    cut() {
      for (const { reply, fail } of inFlight) if (!reply) fail();
      inFlight = inFlight.filter(({ reply }) => reply);
      echoes.length = 0;
    },
  };
}
