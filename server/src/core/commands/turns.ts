/** Runs the work for one key in the order that it came, and work for different keys side by side. */
export function createTurns() {
  const lastInLine = new Map<string, Promise<unknown>>();

  return function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
    const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
    lastInLine.set(key, turn);
    return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
  };
}
