import * as z from 'zod';
import { Instant } from '../calendar';
import { CategoryKey } from '../categories';
import { Currency, lira, ZERO } from '../money';
import { Id, requiredText } from '../text';

export const MAX_BUDGET = lira(100_000_000_000);
const MAX_LIST_LENGTH = 200;

const Budget = z.int().min(0, 'amount_unreadable').max(MAX_BUDGET, 'budget_too_large').brand<'Kurus'>();

/** A custom category, an episode or a department. A retired one is no longer offered, and still names old expenses. */
export const ListItem = z.object({ id: Id, name: requiredText(60), retired: z.boolean() });
export type ListItem = z.infer<typeof ListItem>;

const List = z.array(ListItem).max(MAX_LIST_LENGTH, 'list_too_long');

export const ProjectSettings = z.object({
  name: requiredText(100),
  currency: Currency,
  totalBudget: Budget,
  categoryBudgets: z.partialRecord(CategoryKey, Budget),
  customCategories: List,
  episodes: List,
  departments: List,
  driveBackup: z.boolean(),
});
export type ProjectSettings = z.infer<typeof ProjectSettings>;

export const NEW_PROJECT: ProjectSettings = {
  name: '',
  currency: 'TRY',
  totalBudget: ZERO,
  categoryBudgets: {},
  customCategories: [],
  episodes: [],
  departments: [],
  driveBackup: true,
};

export const Project = ProjectSettings.extend({
  id: Id,
  archived: z.boolean(),
  /** Set by the first expense or advance. */
  currencyLocked: z.boolean(),
  /** Whose Drive holds the backup: the creator's, or that of the owner who last turned it on. */
  driveMembershipId: Id,
  createdAt: Instant,
});
export type Project = z.infer<typeof Project>;
