export * from './endpoints';
export * from './known-seller';
export * from './prefill';
export * from './reading';
