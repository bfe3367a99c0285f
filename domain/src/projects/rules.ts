import * as z from 'zod';
import {
  accept,
  ProjectSettings,
  refuse,
  type Actor,
  type Decision,
  type Membership,
  type Refusal,
  type Rules,
} from '../books';
import type { Instant } from '../calendar';
import { Id } from '../text';
import { DEFAULT_CATEGORY_NAMES, hasCategory, keepingDropped, repeatedItem } from './lists';

export const CreateProject = z.object({
  type: z.literal('project.create'),
  membershipId: Id,
  settings: ProjectSettings,
});
export type CreateProject = z.infer<typeof CreateProject>;

export const ProjectIntent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('project.update'), settings: ProjectSettings }),
  z.object({ type: z.literal('project.archive'), archived: z.boolean() }),
]);
export type ProjectIntent = z.infer<typeof ProjectIntent>;

function settingsRefusal(settings: ProjectSettings): Refusal | undefined {
  const { customCategories, episodes, departments, categoryBudgets } = settings;
  if (repeatedItem(customCategories, DEFAULT_CATEGORY_NAMES) || repeatedItem(episodes) || repeatedItem(departments))
    return 'name_repeated';
  return Object.keys(categoryBudgets).every((key) => hasCategory(settings, key)) ? undefined : 'category_unknown';
}

export function createProject(
  id: string,
  { membershipId, settings }: CreateProject,
  actor: Actor,
  now: Instant,
): Decision {
  const refusal = settingsRefusal(settings);
  if (refusal) return refuse(refusal);
  const owner: Membership = {
    id: membershipId,
    userId: actor.id,
    email: actor.email,
    name: actor.name,
    role: 'owner',
    status: 'active',
    addedByName: false,
    invitedAt: null,
  };
  return accept({
    project: { ...settings, id, archived: false, currencyLocked: false, driveMembershipId: owner.id, createdAt: now },
    memberships: [owner],
  });
}

const aboutProject = { subject: () => null, needs: () => ({}), ownersOnly: true } as const;

export const projectRules: Rules<ProjectIntent> = {
  'project.update': {
    ...aboutProject,
    decide(intent, { books: { project }, me }) {
      const settings = {
        ...intent.settings,
        customCategories: keepingDropped(project.customCategories, intent.settings.customCategories),
        episodes: keepingDropped(project.episodes, intent.settings.episodes),
        departments: keepingDropped(project.departments, intent.settings.departments),
      };
      if (project.currencyLocked && settings.currency !== project.currency) return refuse('currency_locked');
      if (!ProjectSettings.safeParse(settings).success) return refuse('list_too_long');
      const refusal = settingsRefusal(settings);
      if (refusal) return refuse(refusal);

      const driveMembershipId = settings.driveBackup && !project.driveBackup ? me.id : project.driveMembershipId;
      return accept({ project: { ...project, ...settings, driveMembershipId } });
    },
  },

  'project.archive': {
    ...aboutProject,
    worksWhenArchived: true,
    decide: ({ archived }, { books }) => accept({ project: { ...books.project, archived } }),
  },
};
