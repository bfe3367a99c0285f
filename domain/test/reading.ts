import { lira } from '../src/money';

/** A meal of 1,320 lira at 10%, read with no doubt. */
export const reading = ({ confidence, ...overrides } = {}) => ({
  amount: lira(1320),
  vatRate: 10,
  vatAmount: lira(120),
  vatLines: [{ rate: 10, amount: lira(1320), vat: lira(120) }],
  merchant: 'Kadıköy Büfe',
  category: 'meals',
  date: '2026-05-14',
  currency: 'TRY',
  kind: 'purchase',
  documentType: 'receipt',
  documentNumber: null,
  sellerTaxId: null,
  ettn: null,
  payment: 'cash',
  confidence: { amount: 0.95, vatAmount: 0.95, date: 0.95, merchant: 0.95, category: 0.95, ...confidence },
  ...overrides,
});
