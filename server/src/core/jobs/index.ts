export * from './job';
export * from './workers';
