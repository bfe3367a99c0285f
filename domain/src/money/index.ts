export * from './currency';
export * from './format';
export * from './kurus';
export * from './parse';
