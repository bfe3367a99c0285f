export * from './approval';
export * from './entry';
export * from './fields';
export * from './filter';
export * from './problems';
