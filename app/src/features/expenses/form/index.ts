export * from './expense-inputs';
export * from './form-screen';
export * from './receipt-input';
export * from './use-expense-form';
