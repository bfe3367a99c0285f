export * from './address';
export * from './cell-dump';
export * from './cell-values';
export * from './fields';
export * from './limits';
export * from './line-values';
export * from './mapping';
export * from './report-line';
