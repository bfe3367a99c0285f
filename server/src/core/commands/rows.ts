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

const EXPENSE_COLUMNS = sql.raw(
  Object.keys(Expense.shape)
    .map((field) => `json_agg(${columnOf(field)}) as "${field}"`)
    .join(),
);

/** Each field with its value in every matching expense, or null where there are none. */
export const expenseColumnsWhere = (condition: Expression<unknown>) =>
  sql`(select to_json(found) from (select ${EXPENSE_COLUMNS} from expenses where ${condition} having count(*) > 0) found)`;

export const projectWhere = (condition: Expression<unknown>) =>
  sql<Project | null>`(select to_json(found) from (${SELECTS.projects} where ${condition}) found)`;

function recordsOf(rows: object[], fields: string[]): string {
  const pairs = fields.map((field) => ({ field, column: columnOf(field) }));
  // Copies of one object share its shape, which makes them several times as quick to fill and to write out.
  const blank = Object.fromEntries(pairs.map(({ column }): [string, unknown] => [column, null]));
  const records = rows.map((row) => {
    const record = { ...blank };
    for (const { field, column } of pairs) record[column] = (row as Record<string, unknown>)[field];
    return record;
  });
  return JSON.stringify(records);
}

/**
 * Every row has the first one's fields, and `added` besides: values, or SQL in which `ordinality` counts the rows from 1.
 * With a `key`, a row replaces the one that has it.
 */
export function insertRows(table: string, rows: object[], added: object = {}, key?: string): RawBuilder<unknown> {
  const fields = Object.keys(rows[0] ?? {});
  const columns = [...fields, ...Object.keys(added)].map(columnOf);
  const replacing = columns.map((column) => `${column} = excluded.${column}`);
  return sql`insert into ${sql.raw(`${table} (${columns.join()})`)}
    select ${sql.join([sql.raw(columns.slice(0, fields.length).join()), ...Object.values(added)])}
    from json_populate_recordset(null::${sql.raw(table)}, ${recordsOf(rows, fields)}) with ordinality
    ${sql.raw(key ? `on conflict (${key}) do update set ${replacing.join()}` : '')}`;
}
