export * from './axis';
export * from './budgets';
export type { Figure } from './figure';
export * from './shares';
export * from './trends';
