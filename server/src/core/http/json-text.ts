declare const written: unique symbol;

/** JSON that is already text, as PostgreSQL writes it. A route that answers with it skips parsing and rewriting it. */
export type JsonText<Value> = string & { [written]: Value };

export const jsonOf = <Value>(value: Value) => JSON.stringify(value) as JsonText<Value>;

export const jsonArray = <Item>(items: JsonText<Item>[]) => `[${items.join()}]` as JsonText<Item[]>;

/** Leaves out a field that is undefined. */
export function jsonObject<Value>(fields: { [Name in keyof Value]: JsonText<Value[Name]> }): JsonText<Value> {
  const present = Object.entries<string | undefined>(fields).filter(([, text]) => text !== undefined);
  return `{${present.map(([name, text]) => `"${name}":${text}`).join()}}` as JsonText<Value>;
}
