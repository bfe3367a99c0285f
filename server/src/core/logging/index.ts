export * from './logger';
export * from './outline-error';
