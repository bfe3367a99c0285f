export * from './rules';
export * from './statement';
