export * from './create-http';
export { Refused } from './failures';
export { route, type Authenticate, type Caller, type Route, type ServedFile } from './route';
