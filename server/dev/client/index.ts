// Sets productions up through the real API, for the demo and the acceptance tests.
export { apiAt, type Api } from './api';
export * from './member';
export * from './person';
export * from './templates';
