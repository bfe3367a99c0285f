import type { ListItem, Project } from '../books';
import { DEFAULT_CATEGORY_LABELS, DefaultCategory, isDefaultCategory, type CategoryKey } from '../categories';
import { fold, type Language } from '../text';

type WithCategories = Pick<Project, 'customCategories'>;

export const offered = (list: ListItem[]): ListItem[] => list.filter((item) => !item.retired);

export const nameIn = (list: ListItem[], id: string | null): string | undefined =>
  list.find((item) => item.id === id)?.name;

export const offeredCategories = (project: WithCategories): CategoryKey[] => [
  ...DefaultCategory.options.filter((key) => key !== 'other'),
  ...offered(project.customCategories).map((item) => item.id),
  'other',
];

export const categoryLabel = (project: WithCategories, key: CategoryKey, language: Language): string =>
  nameIn(project.customCategories, key) ?? DEFAULT_CATEGORY_LABELS[isDefaultCategory(key) ? key : 'other'][language];

export const hasCategory = (project: WithCategories, key: CategoryKey): boolean =>
  isDefaultCategory(key) || project.customCategories.some((item) => item.id === key);

export const DEFAULT_CATEGORY_NAMES = Object.values(DEFAULT_CATEGORY_LABELS).flatMap((labels) => Object.values(labels));

/** The first offered item that an earlier one, or one of `taken`, could be mistaken for. */
export function repeatedItem(list: ListItem[], taken: string[] = []): ListItem | undefined {
  const seen = new Set(taken.map(fold));
  return offered(list).find(({ id, name }) => {
    const repeated = seen.has(fold(name)) || seen.has(id);
    seen.add(fold(name)).add(id);
    return repeated;
  });
}

/** Expenses may point at any item, some from a queue that has not synced, so a dropped item is only retired. */
export const keepingDropped = (before: ListItem[], after: ListItem[]): ListItem[] => [
  ...after,
  ...before
    .filter((item) => !after.some(({ id }) => id === item.id))
    .map(({ id, name }) => ({ id, name, retired: true })),
];
