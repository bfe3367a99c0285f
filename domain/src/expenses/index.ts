export * from './approval';
export * from './entry';
export * from './fields';
export * from './filing';
export * from './filter';
export * from './order';
export * from './problems';
export * from './summary';
