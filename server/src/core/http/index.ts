export * from './create-http';
export { Refused } from './failures';
export * from './json-text';
export { route, type Authenticate, type Caller, type Route, type ServedFile } from './route';
