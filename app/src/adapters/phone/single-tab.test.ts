import { createSingleTab } from './single-tab';

test('work waits for the lock of its name, even where the holder fails, and for no other', async () => {
  const tab = createSingleTab();
  const done = [];
  let fail;
  const held = new Promise((_, reject) => (fail = reject));

  const first = tab.withLock('sync', () => held);
  const second = tab.withLock('sync', async () => done.push('second sync'));
  await tab.withLock('refresh', async () => done.push('refresh'));
  fail(new Error('offline'));

  await expect(first).rejects.toThrow('offline');
  await second;
  expect(done).toEqual(['refresh', 'second sync']);
});
