import * as z from 'zod';
import { Id, type Language } from '../text';

export const DefaultCategory = z.enum([
  'meals',
  'transport',
  'taxi',
  'communication',
  'office',
  'accommodation',
  'venue',
  'art_equipment',
  'costume',
  'other',
]);
export type DefaultCategory = z.infer<typeof DefaultCategory>;

/** A default category, or the id of one of the project's own. */
export const CategoryKey = z.union([DefaultCategory, Id], 'required');
export type CategoryKey = z.infer<typeof CategoryKey>;

export const DEFAULT_CATEGORY_LABELS: Record<DefaultCategory, Record<Language, string>> = {
  meals: { tr: 'Yemek', en: 'Meals' },
  transport: { tr: 'Ulaşım', en: 'Transport' },
  taxi: { tr: 'Taksi', en: 'Taxi' },
  communication: { tr: 'İletişim', en: 'Communication' },
  office: { tr: 'Ofis ve kırtasiye', en: 'Office and stationery' },
  accommodation: { tr: 'Konaklama', en: 'Accommodation' },
  venue: { tr: 'Mekân kirası', en: 'Venue rental' },
  art_equipment: { tr: 'Sanat ve ekipman', en: 'Art and equipment' },
  costume: { tr: 'Kostüm', en: 'Costume' },
  other: { tr: 'Diğer', en: 'Other' },
};

export const isDefaultCategory = (key: CategoryKey): key is DefaultCategory =>
  Object.hasOwn(DEFAULT_CATEGORY_LABELS, key);
