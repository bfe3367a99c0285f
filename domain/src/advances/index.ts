export * from './holdings';
export * from './opening';
export * from './steps';
