export * from './day';
export * from './wording';
