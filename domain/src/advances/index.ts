export * from './holdings';
export * from './opening';
export * from './parties';
export * from './sides';
export * from './steps';
