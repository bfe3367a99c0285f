export * from './endpoints';
export * from './file-type';
