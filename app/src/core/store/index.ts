export * from './disk';
export * from './entry';
export * from './memory';
export * from './photos';
export * from './replica';
export * from './shelf';
export * from './state';
export * from './store';
