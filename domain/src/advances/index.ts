export * from './holdings';
export * from './opening';
export * from './sides';
export * from './steps';
