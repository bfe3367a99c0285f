import { NOW, settings } from '@set-defteri/domain/test/production';
import { memoryClock } from '../../app/test/memory-clock';
import { play } from './events';
import { startServer } from './server';
import { judge } from './verdict';
import { createWorld, PASSWORD, PROJECT_ID } from './world';

const EVENTS_PER_SEED = 80;

/** What every run starts from: all signed in, Selin's project with Emre in it, and Deniz invited. */
async function prepare(world) {
  const { server, seats, chance, calmly } = world;
  for (const seat of seats) {
    await world.launch(seat);
    const [{ session }] = seat.tabs;
    const body = { email: seat.email, password: PASSWORD, invitationToken: await server.proofOf(seat.email) };
    const isFirstDevice = seats.find(({ email }) => email === seat.email) === seat;
    await calmly(isFirstDevice ? session.signUp(body) : session.signIn(body));
  }
  const beforeProject = await server.backUp();

  const [selin, , emre, deniz] = seats;
  const run = ({ tabs: [tab] }, intent) => calmly(tab.workspace().run(PROJECT_ID, intent));
  const membershipId = chance.newId();
  await run(selin, { type: 'project.create', membershipId: chance.newId(), settings: settings() });
  await run(selin, { type: 'invitation.send', membershipId: chance.newId(), email: deniz.email });
  await run(selin, { type: 'invitation.send', membershipId, email: emre.email });
  await run(emre, { type: 'invitation.answer', membershipId, accepted: true });
  for (const { tabs } of seats) await calmly(tabs[0].workspace().syncNow());
  return { backups: [beforeProject, await server.backUp()], disks: seats.map(({ device }) => device.disk) };
}

export async function startSimulation() {
  let clock = memoryClock(NOW);
  const server = await startServer(() => clock.now());
  const { backups, disks } = await prepare(createWorld(server, clock, 'preparation', () => {}));

  return {
    close: () => server.close(),

    /** The same seed makes the same run. `note` hears of each thing that happens. */
    async run(seed, note) {
      clock = memoryClock(NOW);
      server.files.clear();
      await backups.at(-1)();
      const world = { ...createWorld(server, clock, seed, note), backups: [...backups] };
      for (const [index, seat] of world.seats.entries()) {
        seat.device.disk = structuredClone(disks[index]);
        await world.launch(seat);
      }
      await play(world, EVENTS_PER_SEED);
      await judge(world);
    },
  };
}
