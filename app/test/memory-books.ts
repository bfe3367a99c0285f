import { activeMembershipOf, applyChanges, emptyBooks, isOwner } from '@set-defteri/domain/books';
import { decide } from '@set-defteri/domain/commands';
import { NO_TOTALS, totalsAfter } from '@set-defteri/domain/projects';

const TABLES = ['memberships', 'advances', 'closings', 'expenses'];

const mayRead = (me, [table, row]) =>
  isOwner(me) ||
  table === 'memberships' ||
  [row.membershipId, row.toMembershipId, row.fromMembershipId].includes(me.id);

/** The stand-in server's projects. All of them follow from `commits`, so a backup is only its length. */
export function memoryBooks() {
  let commits = [];
  const projects = new Map();

  function apply({ projectId, changes }) {
    if (changes.project && !projects.has(projectId)) projects.set(projectId, emptyBooks(changes.project));
    if (projects.has(projectId)) applyChanges(projects.get(projectId), changes);
  }

  function commit(projectId, changes, result = null) {
    commits.push({ projectId, changes, result, stamp: crypto.randomUUID() });
    apply({ projectId, changes });
    return result;
  }

  function run(user, command, now) {
    const known = commits.find(({ result }) => result?.id === command.id);
    if (known) return known.result;
    const { changes = {}, refusal = null } = decide(projects.get(command.projectId) ?? null, command, user, now);
    return commit(command.projectId, changes, { id: command.id, refusal });
  }

  function pageFor(user, projectId, cursor, commitsPerPage) {
    const books = projects.get(projectId);
    const me = activeMembershipOf(books, user.id);
    const history = commits.filter((each) => each.projectId === projectId);
    const [stamp, role] = cursor?.split(' ') ?? [];
    const seen = history.findIndex((each) => each.stamp === stamp) + 1;
    const restart = (cursor && ((seen === 0 && 'server_restored') || (role !== me.role && 'role_changed'))) || null;
    const unseen = history.slice(restart ? 0 : seen);
    const sent = unseen.slice(0, commitsPerPage);
    if (sent.length === 0) return [];

    const rowsIn = (table) =>
      sent
        .flatMap(({ changes }) => changes[table] ?? [])
        .map(({ id }) => books[table].get(id))
        .filter((row) => mayRead(me, [table, row]));
    return {
      projectId,
      restart,
      changes: {
        ...Object.fromEntries(TABLES.map((table) => [table, rowsIn(table)])),
        project: books.project,
        memberships: [...books.memberships.values()],
      },
      totals: totalsAfter(NO_TOTALS, [], books.expenses.values()),
      cursor: `${sent.at(-1).stamp} ${me.role}`,
      remaining: unseen.length - sent.length,
    };
  }

  return {
    projects,
    run,
    commit,
    pageFor,
    knows: (cursor) => commits.some(({ stamp }) => cursor.startsWith(stamp)),
    projectIdsOf: (user) => [...projects.keys()].filter((id) => activeMembershipOf(projects.get(id), user.id)),

    /** Answers with the function that restores it. */
    backUp() {
      const kept = [...commits];
      return () => {
        commits = [...kept];
        projects.clear();
        commits.forEach(apply);
      };
    },
  };
}
