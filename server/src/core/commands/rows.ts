import { Advance, Closing, Expense, Membership, Project } from '@set-defteri/domain/books';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type * as z from 'zod';

// Rows travel to and from PostgreSQL as one JSON value a table, so a statement is the same size for any number of them.

const SCHEMAS = { projects: Project, memberships: Membership, closings: Closing, advances: Advance, expenses: Expense };
type Table = keyof typeof SCHEMAS;
export type RowOf<T extends Table> = z.infer<(typeof SCHEMAS)[T]>;

/** A row comes before those that point at it. */
export const ROW_TABLES = ['memberships', 'closings', 'advances', 'expenses'] as const;
export type RowTable = (typeof ROW_TABLES)[number];

const columnOf = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

const SELECTS = Object.fromEntries(
  Object.entries(SCHEMAS).map(([table, { shape }]) => {
    const columns = Object.keys(shape).map((field) => `${columnOf(field)} as "${field}"`);
    return [table, sql.raw(`select ${columns.join()} from ${table}`)];
  }),
);

/** The matching rows as the domain has them, or null where there are none. */
export const rowsWhere = <T extends RowTable>(table: T, condition: Expression<unknown>) =>
  sql<RowOf<T>[] | null>`(select json_agg(found) from (${SELECTS[table]} where ${condition}) found)`;

export const projectWhere = (condition: Expression<unknown>) =>
  sql<Project | null>`(select to_json(found) from (${SELECTS.projects} where ${condition}) found)`;

/** Every row has the first one's fields, and `shared` besides. With a `key`, a row replaces the one that has it. */
export function insertRows(table: string, rows: object[], shared: object = {}, key?: string): RawBuilder<unknown> {
  const fields = Object.keys({ ...shared, ...rows[0] });
  const columns = fields.map(columnOf);
  const records = rows.map((row) => {
    const values: Record<string, unknown> = { ...shared, ...row };
    return Object.fromEntries(fields.map((field, index) => [columns[index], values[field]]));
  });
  const list = sql.raw(columns.join());
  const replacing = columns.map((column) => `${column} = excluded.${column}`);
  return sql`insert into ${sql.raw(table)} (${list})
    select ${list} from json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)})
    ${sql.raw(key ? `on conflict (${key}) do update set ${replacing.join()}` : '')}`;
}
