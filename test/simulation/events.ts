import { worksOffline } from '@set-defteri/domain/commands';
import { settle } from '../../app/test/memory-clock';
import { DEEDS } from './deeds';
import { PASSWORD, PROJECT_ID, stateOf, viewOf } from './world';

const MINUTE_MS = 60_000;
const CLOCK_ERRORS_MS = [0, 5000, -20_000, 60 * MINUTE_MS, -365 * 24 * 60 * MINUTE_MS];

// An event never waits for a device: the network may hold its request, or the app may die halfway.

async function chooseIntent({ chance, model }, view, workspace) {
  const [, deed] = DEEDS[chance.weighted(DEEDS)];
  const intents = await deed({ ...view, chance, workspace, mark: model.newMark() });
  const allowed = intents.filter((intent) => workspace.preview(PROJECT_ID, intent).ok);
  return chance.pick(allowed) ?? (chance.happens(0.9) && chooseIntent({ chance, model }, view, workspace));
}

/** Cash given from a device whose disk is full is on the server alone, with no copy to outlive a restore. */
const savedOn = (device, intent, outcome) =>
  outcome.then(({ ok, code }) => {
    if (ok) return device.disk.full && !worksOffline(intent) ? 'perhaps' : 'yes';
    return code === 'offline' ? 'perhaps' : 'no';
  });

async function act({ chance, model, note }, { tab, device }) {
  if (!viewOf(tab)) return;
  const workspace = tab.workspace();
  const intent = await chooseIntent({ chance, model }, viewOf(tab), workspace);
  if (!intent) return;
  note(intent.type, model.describe(intent));
  model.tried(intent, savedOn(device, intent, workspace.run(PROJECT_ID, intent)));
  if (chance.happens(0.05)) void workspace.run(PROJECT_ID, intent);
}

function attend({ chance, model, note }, { tab, device }) {
  const { command } = chance.pick(stateOf(tab).attention) ?? {};
  if (!command) return;
  const resends = chance.happens(0.85);
  note(resends ? 'entry resent' : 'entry discarded', model.describe(command.intent));
  if (resends) model.tried(command.intent, savedOn(device, command.intent, tab.workspace().resend(command.id)));
  else model.discarded(command.intent, tab.workspace().discard(command.id));
}

/** Opening the app: signing in or accepting an invitation where need be, and otherwise only syncing. */
export function look(_, { email, tab }) {
  const { user, account } = stateOf(tab);
  if (!user) return tab.session.signIn({ email, password: PASSWORD }).catch(() => {});
  const { membershipId } = account?.invitations[0] ?? {};
  if (!membershipId) return tab.workspace().syncNow();
  return tab.workspace().run(PROJECT_ID, { type: 'invitation.answer', membershipId, accepted: true });
}

async function restore({ server, network, chance, model, backups }) {
  network.cut();
  await (chance.happens(0.1) ? chance.pick(backups) : backups.at(-1))();
  model.sawRestore(await server.read('expenses', 'advances'));
}

/** By name: a weight, and what happens to the world or to one device. */
const EVERYDAY = {
  act: [60, (world, seat) => void act(world, seat)],
  attend: [8, attend],
  look: [12, (world, seat) => void look(world, seat)],
  wait: [5, ({ clock, chance }) => clock.pass(chance.below(20_000))],
  recover: [10, (_, { device }) => ((device.disk.full = false), device.online.value || device.online.set(true))],
};

const FAULTS = {
  'request repeated': [6, ({ network }) => network.repeat()],
  'signal lost': [4, (_, { device }) => device.online.set(false)],
  'app killed': [
    6,
    ({ chance }, { device }) => (chance.happens(0.2) ? device.kill() : device.killAfterWrites(chance.below(6))),
  ],
  'clock skewed': [2, ({ chance }, { device }) => (device.clockErrorMs = chance.pick(CLOCK_ERRORS_MS))],
  'disk filled': [1, (_, { device }) => (device.disk.full = true)],
  'tokens expired': [1.5, ({ clock }) => clock.skip(16 * MINUTE_MS)],
  'signed out': [0.5, (_, { tab }) => void tab.session.signOut()],
  'server backed up': [3, async ({ server, backups }) => backups.push(await server.backUp())],
  'server restored': [2, restore],
};

export async function play(world, eventCount) {
  const { chance, network, seats, clock, note } = world;
  // Each run leaves some kinds of fault out, so that the others get to run deep.
  const events = { ...EVERYDAY, ...Object.fromEntries(Object.entries(FAULTS).filter(() => chance.happens(0.7))) };
  const lossRate = chance.pick([0, 0.05, 0.15, 0.3]);
  const pace = chance.pick([2, 4, 8]);

  for (let count = 0; count < eventCount; count++) {
    const seat = chance.pick(seats);
    if (seat.device.isKilled()) await world.launch(seat);
    const name = chance.weighted(events);
    note(name, seat.name);
    await events[name][1](world, { ...seat, tab: chance.pick(seat.tabs) });
    await settle();
    await clock.pass(1 + chance.below(500));
    for (let moves = chance.below(pace); moves > 0 && (await network.step(lossRate)); moves--);
  }
}
