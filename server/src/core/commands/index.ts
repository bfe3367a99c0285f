export * from './access';
export * from './bookkeeper';
export { loadBooks } from './load';
export { expenseColumnsWhere, insertRows, projectWhere, ROW_TABLES, rowsWhere, type RowTable } from './rows';
export * from './snapshot';
export type { Commit } from './tables';
export * from './visibility';
