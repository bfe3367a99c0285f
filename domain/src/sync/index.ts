export * from './columns';
export * from './doors';
export * from './last-sync';
export * from './protocol';
