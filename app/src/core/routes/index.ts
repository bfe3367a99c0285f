export * from './links';
export * from './table';
