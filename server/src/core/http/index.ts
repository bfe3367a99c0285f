export * from './create-http';
export { notFound, Refused } from './failures';
export * from './json-text';
export { route, type Authenticate, type Route, type ServedFile } from './route';
