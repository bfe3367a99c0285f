export * from './create-http';
export { notFound, Refused } from './failures';
export * from './json-text';
export { route, sessionTokenOf, type Authenticate, type Route, type ServedFile } from './route';
