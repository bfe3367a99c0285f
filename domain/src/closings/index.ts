export * from './cash';
export * from './endpoints';
export * from './rules';
export * from './statement';
export * from './sums';
