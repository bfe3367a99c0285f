export * from './command';
export * from './decide';
