import { applyChanges, emptyBooks } from '@set-defteri/domain/books';
import { inRows, sync, SyncReply } from '@set-defteri/domain/sync';
import { deeds, newId, rowAbout, settings } from '@set-defteri/domain/test/production';

/** A signed-up person's device, with its own copy of one project: `books`, `totals`, `account` and `inbox`. */
export function deviceOf(server, account, projectId, membershipId = newId()) {
  const device = { ...account, id: membershipId, projectId, books: null, cursors: {}, inboxCursor: null, inbox: [] };
  const command = (intent, overrides = {}) => ({ id: newId(), projectId, madeAt: server.now(), intent, ...overrides });

  function absorb({ pages, projectIds, inbox, account }) {
    for (const page of pages) {
      device.cursors[page.projectId] = page.cursor;
      if (page.projectId !== projectId) continue;
      if (page.restart || !device.books) device.books = emptyBooks(page.changes.project);
      applyChanges(device.books, page.changes);
      device.totals = page.totals;
    }
    if (!projectIds.includes(projectId)) {
      device.books = null;
      delete device.cursors[projectId];
    }
    if (inbox) Object.assign(device, { inbox: inbox.notifications, inboxCursor: inbox.cursor });
    device.account = account;
  }

  /** One request. Answers with the reply, checked against the protocol. */
  async function syncs(commands = [], overrides = {}) {
    const { cursors, inboxCursor } = device;
    const body = { deviceTime: server.now(), commands, cursors, inboxCursor, expensesByColumn: true, ...overrides };
    const answer = await account.call(sync, { body });
    if (answer.status !== 200) throw new Error(`The sync failed: ${JSON.stringify(answer.body)}`);
    const reply = inRows(answer.body);
    SyncReply.parse(reply);
    absorb(reply);
    return reply;
  }

  async function pulls() {
    const { pages } = await syncs();
    return pages.some(({ remaining }) => remaining > 0) ? pulls() : device.books;
  }

  /** Answers with the refusal, or null. */
  const tries = async (intent, overrides) => (await syncs([command(intent, overrides)])).results[0].refusal;

  /** Throws where it is refused, and answers with the row that the intent is about. */
  async function does(intent, overrides) {
    const refusal = await tries(intent, overrides);
    if (refusal) throw new Error(`${intent.type} was refused: ${refusal}`);
    return device.books && rowAbout(device.books, intent);
  }

  return Object.assign(
    device,
    { command, syncs, pulls, tries, does },
    deeds(membershipId, does, () => device.books),
  );
}

/** A new project on a test server, with an owner and a member. A person's `id` is their membership's. */
export async function production(server, overrides = {}) {
  const projectId = newId();
  const person = async (name, signUp = {}) => deviceOf(server, await server.signUp({ name, ...signUp }), projectId);

  const owner = await person('Selin');
  await owner.does({ type: 'project.create', membershipId: owner.id, settings: settings(overrides) });

  async function invite(name, signUp) {
    const invited = await person(name, signUp);
    await owner.does({ type: 'invitation.send', membershipId: invited.id, email: invited.user.email });
    return invited;
  }

  async function join(name, signUp) {
    const member = await invite(name, signUp);
    await member.does({ type: 'invitation.answer', membershipId: member.id, accepted: true });
    return member;
  }

  return { projectId, owner, member: await join('Emre'), person, invite, join };
}
