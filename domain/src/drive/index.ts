export * from './endpoints';
export * from './file-name';
