import type { Feature } from '../../core/shell';
import { codes } from './codes';

export const expenses: Feature = {
  codes,
  screens: {
    expenses: () => import('./list/expenses-screen'),
    expense: () => import('./detail/expense-screen'),
    newExpense: () => import('./form/new-expense-screen'),
    editExpense: () => import('./form/edit-expense-screen'),
  },
};
