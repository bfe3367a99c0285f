export * from './format';
export * from './instance';
export * from './provider';
export * from './strings';
export * from './wording';
