import { isInCrew, type Books, type ListItem, type Project } from '@set-defteri/domain/books';
import type { CategoryKey } from '@set-defteri/domain/categories';
import { categoryLabel } from '@set-defteri/domain/projects';
import { alphabetically, type Language } from '@set-defteri/domain/text';
import { categoryIcon, type Option } from '../../ui';

export const categoryOptions = (project: Project, keys: CategoryKey[], language: Language): Option<CategoryKey>[] =>
  [...new Set(keys)].map((key) => ({
    value: key,
    label: categoryLabel(project, key, language),
    icon: categoryIcon(key),
  }));

export const itemOptions = (items: Pick<ListItem, 'id' | 'name'>[]): Option<string>[] =>
  items.map(({ id, name }) => ({ value: id, label: name }));

/** By name, everyone who can have expenses. Someone who has left still hands in receipts. */
export function spenderOptions({ memberships }: Books): Option<string>[] {
  const spenders = [...memberships.values()].filter(
    (membership) => isInCrew(membership) || membership.status === 'removed' || membership.userId !== null,
  );
  return itemOptions(alphabetically(spenders, ({ name }) => name));
}
