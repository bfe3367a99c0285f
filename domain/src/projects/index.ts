export * from './budget';
export * from './lists';
export * from './rules';
export * from './totals';
