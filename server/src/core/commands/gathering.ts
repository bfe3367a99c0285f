interface Group<Item, Result> {
  items: Item[];
  size: number;
  results: Promise<Result[]>;
}

/** `take` closes the group and gives its items. The answer has a result for each, in order. */
type RunGroup<Item, Result> = (key: string, take: () => Item[]) => Promise<Result[]>;

/** Items that arrive while a group of their key still waits join it, up to `maxSize`. Nothing waits just to be joined. */
export function createGathering<Item, Result>(maxSize: number, runGroup: RunGroup<Item, Result>) {
  const open = new Map<string, Group<Item, Result>>();

  function start(key: string): Group<Item, Result> {
    const items: Item[] = [];
    function take() {
      if (open.get(key)?.items === items) open.delete(key);
      return items;
    }
    const group = { items, size: 0, results: Promise.resolve().then(() => runGroup(key, take).finally(take)) };
    open.set(key, group);
    return group;
  }

  return async function join(key: string, item: Item, size: number): Promise<Result> {
    const waiting = open.get(key);
    const group = waiting && waiting.size + size <= maxSize ? waiting : start(key);
    group.size += size;
    const index = group.items.push(item) - 1;
    return (await group.results)[index] as Result;
  };
}
