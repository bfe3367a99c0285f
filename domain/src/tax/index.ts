export * from './document';
export * from './law';
export * from './tax-id';
export * from './vat';
