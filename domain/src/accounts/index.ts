export * from './account';
export * from './endpoints';
