export * from './casing';
export * from './language';
export * from './schemas';
