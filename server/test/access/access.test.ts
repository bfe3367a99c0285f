import { sync } from '@set-defteri/domain/sync';
import { COMMAND_TYPES, PERMISSIONS } from '@set-defteri/domain/test/permissions';
import { newId, settings } from '@set-defteri/domain/test/production';
import { expect, test } from 'vitest';
import { addCredits } from '../../src/features/credits';
import { deviceOf, production } from '../production';
import { nameOf, ROUTES } from './routes';
import { startWholeServer } from './whole-server';

const { server, served } = await startWholeServer();

/** How each is turned away. To someone outside a project, nothing in it exists. */
const INSIDER = expect.stringMatching(/^(not_allowed|not_found|not_a_member|empty)$/);
const OUTSIDER = expect.stringMatching(/^(not_found|not_a_member|empty)$/);
const REFUSALS = {
  owner: INSIDER,
  member: INSIDER,
  teammate: INSIDER,
  invited: OUTSIDER,
  removed: OUTSIDER,
  stranger: OUTSIDER,
  nobody: 'session_expired',
};

/** The stranger owns a project of their own. */
const { owner: stranger } = await production(server);
const accounts = await Promise.all(['Selin', 'Emre', 'Ayşe', 'Deniz'].map((name) => server.signUp({ name })));
for (const { user } of [...accounts, stranger])
  await addCredits(server.db, { userId: user.id, change: 50, reason: 'gift', subjectId: null, createdAt: 0 });

async function newProject() {
  const projectId = newId();
  const [owner, member, teammate, invited] = accounts.map((account) => deviceOf(server, account, projectId));
  const invite = ({ id, user }) => owner.does({ type: 'invitation.send', membershipId: id, email: user.email });
  async function join(person) {
    await invite(person);
    await person.does({ type: 'invitation.answer', membershipId: person.id, accepted: true });
  }

  // The same people take part each time, and would otherwise pull every earlier project.
  await server.db.deleteFrom('projects').where('id', '<>', stranger.projectId).execute();
  await owner.does({ type: 'project.create', membershipId: owner.id, settings: settings() });
  for (const person of [member, teammate]) await join(person);
  await invite(invited);
  return { server, projectId, join, owner, member, teammate, invited, stranger, nobody: server };
}

async function outcomeOf(caller, endpoint, { answer, shows, ...request }, projectId) {
  const { status, body } = await caller.call(endpoint, { ...request, params: { projectId, ...request.params } });
  if (status >= 400) return body.code === answer ? 'let in' : body.code;
  if (endpoint === sync && body.results[0]?.refusal) return body.results[0].refusal;
  return !shows || shows(body) ? 'let in' : 'empty';
}

/** With the best claim that they could have: the rows are their own, and they were an owner. */
async function asRemoved({ owner, member, join }, attempt) {
  await owner.does({ type: 'crew.setRole', membershipId: member.id, role: 'owner' });
  await owner.does({ type: 'crew.remove', membershipId: member.id });
  return attempt(member).finally(() => join(member));
}

async function expectAccess(endpoint, allowed, requestFor, refusals = REFUSALS) {
  const people = await newProject();
  const attemptAs = (role, request) => {
    const attempt = (caller) => outcomeOf(caller, endpoint, request, people.projectId);
    return role === 'removed' ? asRemoved(people, attempt) : attempt(people[role]);
  };
  const letIn = Object.fromEntries(
    allowed
      .split(' ')
      .filter(Boolean)
      .map((role) => [role, 'let in']),
  );
  const outcomes = {};

  const request = await requestFor(people);
  for (const role of Object.keys(refusals)) if (!letIn[role]) outcomes[role] = await attemptAs(role, request);
  if (Object.keys(request.params ?? {}).some((name) => name.endsWith('Id'))) {
    const throughOwnProject = await outcomeOf(stranger, endpoint, request, stranger.projectId);
    expect({ throughOwnProject }).toEqual({ throughOwnProject: OUTSIDER });
  }
  // These come last, each on rows of their own, since they change things.
  for (const role of Object.keys(letIn)) outcomes[role] = await attemptAs(role, await requestFor(people));

  expect(outcomes).toEqual({ ...refusals, ...letIn });
}

test('the table has every route that the server answers', () => {
  expect(new Set(ROUTES.map(([endpoint]) => nameOf(endpoint)))).toEqual(new Set(served));
});

test('the table has every command that the server takes', () => {
  expect(new Set(Object.keys(PERMISSIONS))).toEqual(new Set(COMMAND_TYPES));
});

test.each(
  ROUTES.map(([endpoint, allowed, requestFor = () => ({})]) => [nameOf(endpoint), allowed, endpoint, requestFor]),
)('%s is for: %s', (_, allowed, endpoint, requestFor) => expectAccess(endpoint, allowed, requestFor));

test.each(COMMAND_TYPES)('the command %s is for those whom its table names', async (type) => {
  const [allowed, setUp] = PERMISSIONS[type];
  // Each try is a new command, since a known one only gets its stored result.
  const requestFor = async (people) => {
    const intent = { type, ...(await setUp(people)) };
    return {
      get body() {
        return { deviceTime: server.now(), commands: [people.owner.command(intent)], cursors: {}, inboxCursor: null };
      },
    };
  };
  const idIsTaken = Object.fromEntries(Object.keys(REFUSALS).map((role) => [role, 'already_exists']));
  await expectAccess(
    sync,
    allowed,
    requestFor,
    type === 'project.create' ? { ...idIsTaken, nobody: REFUSALS.nobody } : REFUSALS,
  );
});
