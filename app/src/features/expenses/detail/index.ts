export * from './expense-facts';
export * from './standing';
