export type { Outcome } from './commands';
export * from './engine';
export * from './fault';
export type { Workspace } from './workspace';
