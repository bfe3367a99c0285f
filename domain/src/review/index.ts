export * from './flags';
export * from './queue';
