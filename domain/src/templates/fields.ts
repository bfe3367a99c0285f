import * as z from 'zod';
import type { Language } from '../text';

/** Money is in kuruş, a day is a `Day`, and a rate is a percentage. */
export type ValueKind = 'text' | 'integer' | 'money' | 'day' | 'rate';

/** Null leaves the cell empty. */
export type FieldValue = string | number | null;

export interface FieldInfo extends Record<Language, string> {
  kind: ValueKind;
}

const namesOf = <Name extends string>(fields: Record<Name, FieldInfo>) => z.enum(Object.keys(fields) as Name[]);

/** What a column of the line table can hold, the commonest first. */
export const LINE_FIELDS = {
  date: { kind: 'day', tr: 'Tarih', en: 'Date' },
  merchant: { kind: 'text', tr: 'Firma', en: 'Merchant' },
  note: { kind: 'text', tr: 'Açıklama', en: 'Description' },
  category: { kind: 'text', tr: 'Kategori', en: 'Category' },
  amount: { kind: 'money', tr: 'Tutar (KDV dahil)', en: 'Amount (with VAT)' },
  netAmount: { kind: 'money', tr: 'Matrah', en: 'Net amount' },
  vatRate: { kind: 'rate', tr: 'KDV oranı', en: 'VAT rate' },
  vatAmount: { kind: 'money', tr: 'KDV tutarı', en: 'VAT amount' },
  categoryAmount: { kind: 'money', tr: 'Kategori tutarı', en: 'Amount for a category' },
  rowNo: { kind: 'integer', tr: 'Sıra no', en: 'Line no.' },
  receiptNo: { kind: 'text', tr: 'Belge no', en: 'Document no.' },
  documentType: { kind: 'text', tr: 'Belge türü', en: 'Document type' },
  taxId: { kind: 'text', tr: 'VKN / TCKN', en: 'Seller’s tax id' },
  member: { kind: 'text', tr: 'Harcamayı yapan', en: 'Spent by' },
  department: { kind: 'text', tr: 'Departman', en: 'Department' },
  episode: { kind: 'text', tr: 'Bölüm', en: 'Episode' },
  project: { kind: 'text', tr: 'Proje', en: 'Project' },
  paidFrom: { kind: 'text', tr: 'Ödeme', en: 'Paid from' },
  currency: { kind: 'text', tr: 'Para birimi', en: 'Currency' },
  cashAmount: { kind: 'money', tr: 'Avanstan veya cepten ödenen', en: 'Paid from an advance or own pocket' },
  companyAmount: { kind: 'money', tr: 'Şirketin ödediği', en: 'Paid by the company' },
  categoryNet: { kind: 'money', tr: 'Kategori tutarı (KDV hariç)', en: 'Net amount for a category' },
  vat1: { kind: 'money', tr: 'KDV %1', en: 'VAT at 1%' },
  vat10: { kind: 'money', tr: 'KDV %10', en: 'VAT at 10%' },
  vat20: { kind: 'money', tr: 'KDV %20', en: 'VAT at 20%' },
  net1: { kind: 'money', tr: 'Matrah %1', en: 'Net at 1%' },
  net10: { kind: 'money', tr: 'Matrah %10', en: 'Net at 10%' },
  net20: { kind: 'money', tr: 'Matrah %20', en: 'Net at 20%' },
  quantity: { kind: 'integer', tr: 'Miktar (hep 1)', en: 'Quantity (always 1)' },
  unitPrice: { kind: 'money', tr: 'Birim fiyat', en: 'Unit price' },
  netUnitPrice: { kind: 'money', tr: 'Birim fiyat (KDV hariç)', en: 'Unit price (without VAT)' },
  exchangeRate: { kind: 'integer', tr: 'Kur (hep 1)', en: 'Exchange rate (always 1)' },
} satisfies Record<string, FieldInfo>;
export const LineField = namesOf(LINE_FIELDS);
export type LineField = z.infer<typeof LineField>;

/** Such a column takes only the lines of the categories that its mapping lists. */
export const isCategoryField = (field: LineField): boolean => field === 'categoryAmount' || field === 'categoryNet';

/** What a single cell outside the line table can hold. */
export const CELL_FIELDS = {
  project: { kind: 'text', tr: 'Proje', en: 'Project' },
  member: { kind: 'text', tr: 'Harcamayı yapan', en: 'Spent by' },
  department: { kind: 'text', tr: 'Departman', en: 'Department' },
  episode: { kind: 'text', tr: 'Bölüm', en: 'Episode' },
  period: { kind: 'text', tr: 'Dönem', en: 'Period' },
  periodStart: { kind: 'day', tr: 'Dönem başı', en: 'Period start' },
  periodEnd: { kind: 'day', tr: 'Dönem sonu', en: 'Period end' },
  date: { kind: 'day', tr: 'Rapor tarihi', en: 'Report date' },
  approver: { kind: 'text', tr: 'Onaylayan', en: 'Approved by' },
  total: { kind: 'money', tr: 'Toplam', en: 'Total' },
  netTotal: { kind: 'money', tr: 'Toplam matrah', en: 'Net total' },
  vatTotal: { kind: 'money', tr: 'Toplam KDV', en: 'Total VAT' },
  advance: { kind: 'money', tr: 'Alınan avans', en: 'Advance received' },
  balance: { kind: 'money', tr: 'Kalan avans', en: 'Advance left' },
} satisfies Record<string, FieldInfo>;
export const CellField = namesOf(CELL_FIELDS);
export type CellField = z.infer<typeof CellField>;
