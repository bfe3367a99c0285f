export * from './advance';
export * from './books';
export * from './closing';
export * from './counting';
export * from './decision';
export * from './expense';
export * from './membership';
export * from './project';
