export * from './endpoints';
export * from './matching';
