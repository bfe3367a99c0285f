import type { Books, ListItem, Project } from '@set-defteri/domain/books';
import type { CategoryKey } from '@set-defteri/domain/categories';
import { categoryLabel } from '@set-defteri/domain/projects';
import { fold, type Language } from '@set-defteri/domain/text';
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
export const spenderOptions = ({ memberships }: Books): Option<string>[] =>
  itemOptions(
    [...memberships.values()]
      .filter(({ status, addedByName }) => addedByName || status === 'active' || status === 'removed')
      .map(({ id, name }) => ({ id, name, folded: fold(name) }))
      .sort((a, b) => (a.folded < b.folded ? -1 : 1)),
  );
