import { openingRules, stepRules } from '../advances';
import {
  activeMembershipOf,
  isOwner,
  refuse,
  type Actor,
  type Books,
  type Decision,
  type Needs,
  type Rule,
  type Rules,
} from '../books';
import type { Instant } from '../calendar';
import { closingRules } from '../closings';
import { approvalRules, entryRules } from '../expenses';
import { createProject, projectRules, type CreateProject } from '../projects';
import { answerInvitation, crewRules, invitationRules, type AnswerInvitation } from '../team';
import type { Command, Intent } from './command';

/** The two ways into a project. Every other intent is a member's. */
type JoiningIntent = CreateProject | AnswerInvitation;
type MemberIntent = Exclude<Intent, JoiningIntent>;

const isJoining = (intent: Intent): intent is JoiningIntent =>
  intent.type === 'project.create' || intent.type === 'invitation.answer';

const RULES: Rules<MemberIntent> = {
  ...projectRules,
  ...crewRules,
  ...invitationRules,
  ...entryRules,
  ...approvalRules,
  ...openingRules,
  ...stepRules,
  ...closingRules,
};

const ruleFor = (intent: MemberIntent): Rule<MemberIntent> => RULES[intent.type];

export const needsOf = (intent: Intent): Needs =>
  isJoining(intent) ? { membershipId: intent.membershipId } : ruleFor(intent).needs(intent);

export const subjectOf = (intent: Intent): string | null =>
  isJoining(intent) ? intent.membershipId : ruleFor(intent).subject(intent);

export const worksOffline = (intent: Intent): boolean => !isJoining(intent) && ruleFor(intent).worksOffline === true;

/**
 * The one judge of a command: a button asks it whether to show, a device previews with it, and the server enforces with it.
 * `books` is null where the project does not exist.
 */
export function decide(
  books: Books | null,
  { id, projectId, madeAt, intent }: Command,
  actor: Actor,
  now: Instant,
): Decision {
  if (intent.type === 'project.create')
    return books ? refuse('already_exists') : createProject(projectId, intent, actor, now);
  if (!books) return refuse('not_a_member');
  if (intent.type === 'invitation.answer') return answerInvitation(books, intent, actor);

  const me = activeMembershipOf(books, actor.id);
  const rule = ruleFor(intent);
  if (!me) return refuse('not_a_member');
  if (rule.ownersOnly && !isOwner(me)) return refuse('not_allowed');
  if (books.project.archived && !rule.worksWhenArchived) return refuse('project_archived');
  return rule.decide(intent, { books, me, commandId: id, madeAt, now });
}
