export * from './casing';
export * from './file-stem';
export * from './language';
export * from './schemas';
