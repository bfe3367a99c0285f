import { hash } from 'node:crypto';

/** Stands before the real reader, with a door through which a test makes it fail on one file. */
export function failuresOnDemand() {
  const failuresLeft = new Map();
  return {
    aroundReader: (reader) => ({
      ...reader,
      async readReceipt(file) {
        const fileHash = hash('sha256', file);
        const left = failuresLeft.get(fileHash);
        if (!left) return reader.readReceipt(file);
        failuresLeft.set(fileHash, left - 1);
        throw new Error('A test asked the reader to fail');
      },
    }),

    door: async (http) => {
      http.put('/test/reader-failures/:hash/:times', { schema: { hide: true } }, async ({ params }, reply) => {
        failuresLeft.set(params.hash, Number(params.times));
        return reply.code(204).send();
      });
    },
  };
}
