import { checkDuplicates, findDuplicates } from '@set-defteri/domain/duplicates';
import { getScanResults, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { reading } from '@set-defteri/domain/test/reading';
import { hashOf } from './memory-disk';
import { memoryProduction } from './memory-production';
import { refusal } from './memory-server';

/** A production whose server takes scans, and reads one only when the test says so. A file is named by its content. */
export function scanningProduction() {
  const production = memoryProduction();
  const { server, clock, books } = production;
  const results = new Map();
  const startReading = (hash) => void results.set(hash, { state: 'processing' });

  server.serve(uploadScan, ({ params: { hash }, body }) => {
    server.scans.set(hash, body);
    startReading(hash);
  });
  server.serve(retryScan, ({ params: { hash } }) =>
    server.scans.has(hash) ? startReading(hash) : refusal(404, 'not_found'),
  );
  server.serve(getScanResults, () => ({
    results: Object.fromEntries([...results].filter(([hash]) => server.scans.has(hash))),
  }));
  server.serve(checkDuplicates, ({ body: { papers } }) => {
    const found = findDuplicates(papers, [...books().expenses.values()]);
    return { matches: Object.fromEntries(papers.map(({ id }, index) => [id, found[index]?.certainty])) };
  });

  /** Resolves once a device that is waiting has had the time to hear of it. */
  function answer(content, result) {
    results.set(hashOf(content), result);
    return clock.pass(1000);
  }

  return {
    ...production,
    reads: (content, overrides) => answer(content, { state: 'ready', reading: reading(overrides) }),
    fails: (content, problem = 'reader_failed') => answer(content, { state: 'failed', problem }),
    callsTo: (endpoint) => server.calls.filter((call) => call.endpoint === endpoint).length,
    expenses: () => [...books().expenses.values()],
  };
}
