import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { paceLargeBodies } from './body-limits';

test('a small body goes ahead of large ones, and other work runs between those', async () => {
  const order = [];
  const arrive = (name, bytes) =>
    paceLargeBodies({ headers: { 'content-length': String(bytes) } }).then(() => order.push(name));
  const otherWork = () => setImmediate().then(() => order.push('other work'));

  await Promise.all([
    arrive('first', 50_000).then(otherWork),
    arrive('second', 50_000),
    arrive('third', 50_000),
    arrive('small', 900),
  ]);

  expect(order.filter((name) => name !== 'other work')).toEqual(['small', 'first', 'second', 'third']);
  expect(order.at(-1)).toBe('third');
});
