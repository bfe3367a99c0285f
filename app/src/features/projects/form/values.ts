import { ListItem, ProjectSettings } from '@set-defteri/domain/books';
import { formatMoney, ZERO, type Kurus } from '@set-defteri/domain/money';
import { DEFAULT_CATEGORY_NAMES, offered, offeredCategories, repeatedItem } from '@set-defteri/domain/projects';
import { optionalText, type Language } from '@set-defteri/domain/text';
import * as z from 'zod';
import { typedMoney, type Form } from '../../../ui';

export const named = (items: ListItem[]): ListItem[] => items.filter(({ name }) => name.trim() !== '');

/** A row left blank is dropped, and a repeated name is refused at its own row. */
const typedList = (taken?: string[]) =>
  z
    .array(ListItem.extend({ name: optionalText(ListItem.shape.name.maxLength ?? Infinity) }))
    .superRefine((items, context) => {
      const repeated = repeatedItem(named(items), taken);
      if (repeated)
        context.addIssue({ code: 'custom', message: 'name_repeated', path: [items.indexOf(repeated), 'name'] });
    })
    .transform(named);

export function projectSchema(language: Language) {
  const budget = typedMoney(language, ZERO).pipe(ProjectSettings.shape.totalBudget);
  return ProjectSettings.extend({
    totalBudget: budget,
    categoryBudgets: z.record(z.string(), budget),
    customCategories: typedList(DEFAULT_CATEGORY_NAMES),
    episodes: typedList(),
    departments: typedList(),
  }).transform((typed): ProjectSettings => {
    const budgeted = offeredCategories(typed).filter((key) => typed.categoryBudgets[key]);
    return { ...typed, categoryBudgets: Object.fromEntries(budgeted.map((key) => [key, typed.categoryBudgets[key]])) };
  });
}

export type ProjectValues = z.input<ReturnType<typeof projectSchema>>;
export type ProjectForm = Form<ProjectValues, ProjectSettings>;

export function valuesOf(settings: ProjectSettings, language: Language): ProjectValues {
  const typed = (amount?: Kurus) => (amount ? formatMoney(amount, language) : '');
  return {
    name: settings.name,
    currency: settings.currency,
    totalBudget: typed(settings.totalBudget),
    categoryBudgets: Object.fromEntries(
      offeredCategories(settings).map((key) => [key, typed(settings.categoryBudgets[key])]),
    ),
    customCategories: offered(settings.customCategories),
    episodes: offered(settings.episodes),
    departments: offered(settings.departments),
    driveBackup: settings.driveBackup,
  };
}

/** A season rarely starts at 1, so the next episode counts on from the last: after `S2 B09`, `S2 B10`. */
export function nameAfter(name: string): string | undefined {
  const next = name.replace(/\d+(?=\D*$)/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
  return next === name ? undefined : next;
}
