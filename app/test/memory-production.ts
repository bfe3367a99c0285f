import { Command } from '@set-defteri/domain/commands';
import { newExpense, newId, settings } from '@set-defteri/domain/test/production';
import { settle } from './memory-clock';
import { memoryDevice } from './memory-device';
import { memoryServer } from './memory-server';

/** A project on the stand-in server, with an owner and a member who can each act there or pick up a phone. */
export function memoryProduction(server = memoryServer()) {
  const projectId = newId();
  const books = () => server.books.projects.get(projectId);

  function person(name) {
    const user = server.userAt(`${name.toLowerCase()}@example.com`, name);
    function does(intent) {
      const now = server.clock.now();
      const { refusal } = server.books.run(user, Command.parse({ id: newId(), projectId, madeAt: now, intent }), now);
      if (refusal) throw new Error(`${intent.type} was refused: ${refusal}`);
      return books().expenses.get(intent.expenseId);
    }
    const id = newId();
    return { id, user, does, spends: (fields) => does(newExpense(id, fields)) };
  }

  const owner = person('Selin');
  owner.does({ type: 'project.create', membershipId: owner.id, settings: settings() });

  function invite(member) {
    owner.does({ type: 'invitation.send', membershipId: member.id, email: member.user.email });
    member.does({ type: 'invitation.answer', membershipId: member.id, accepted: true });
    return member;
  }

  /** Signed in and synced. Each of its steps resolves once all that follows from it has happened. */
  async function phoneOf(holder, device = memoryDevice(server)) {
    const settled = (work) => work.finally(settle);
    const phone = {
      device,
      app: await device.start(),
      state: () => phone.app.state.getState(),
      view: () => phone.state().projects.find(({ project }) => project.id === projectId),
      signIn: ({ user }) => settled(phone.app.session.signIn({ email: user.email, password: 'any password' })),
      run: (intent) => settled(phone.app.workspace().run(projectId, intent)),
      resend: ({ command }) => settled(phone.app.workspace().resend(command.id)),
      sync: () => settled(phone.app.workspace().syncNow()),
      connect: (isOnline = true) => (device.online.set(isOnline), settle()),
      async restart() {
        device.kill();
        phone.app = await settled(device.start());
      },
    };
    if (!phone.state().user) await phone.signIn(holder);
    return phone;
  }

  return {
    server,
    clock: server.clock,
    projectId,
    books,
    owner,
    member: invite(person('Emre')),
    person,
    invite,
    phoneOf,
  };
}
