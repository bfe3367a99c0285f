export * from './endpoints';
export * from './prefill';
export * from './reading';
