import { settle } from '../../app/test/memory-clock';
import { memoryDevice } from '../../app/test/memory-device';
import { chanceFrom } from './chance';
import { createModel } from './model';
import { createNetwork } from './network';

export const PEOPLE = ['selin@example.com', 'emre@example.com', 'deniz@example.com'];
export const PASSWORD = 'motor-kayit-7';
export const PROJECT_ID = '00000000-0000-4000-8000-000000000001';

const [SELIN, EMRE, DENIZ] = PEOPLE;

const SEATS = [
  { name: "Selin's laptop", email: SELIN, tabCount: 2 },
  { name: "Selin's phone", email: SELIN, tabCount: 1 },
  { name: "Emre's phone", email: EMRE, tabCount: 1 },
  { name: "Deniz's phone", email: DENIZ, tabCount: 1 },
];

/** More messages than this without rest is a sync that never ends. */
const ENDLESS = 2000;

export const stateOf = (tab) => tab.state.getState();
export const viewOf = (tab) => stateOf(tab).projects[0];

/** One run: four devices, the network between them and the server, and the model that watches. */
export function createWorld(server, clock, seed, note) {
  const chance = chanceFrom(seed);
  const model = createModel();

  async function answer(request) {
    const reply = await server.answer(request);
    if (request.method === 'PUT') note('photo answered', `${request.address}: ${reply.status}`);
    const { commands = [] } = request.address.endsWith('/sync') ? JSON.parse(request.body) : {};
    if (commands.length === 0 || reply.status !== 200) return reply;
    const { results } = JSON.parse(await reply.text());
    for (const [index, { intent }] of commands.entries())
      note('command answered', `${model.describe(intent)}: ${results[index].refusal ?? 'accepted'}`);
    model.sawRequest(commands, await server.read('expenses', 'advances'));
    return reply;
  }

  const network = createNetwork(chance, answer, note);
  const surroundings = { url: server.url, fetch: network.fetch, clock };
  const seats = SEATS.map((seat) => ({ ...seat, device: memoryDevice(surroundings, chance), tabs: [] }));
  // Syncs are among the run's own events. Polling would only add idle ones.
  for (const { device } of seats) device.foreground.set(false);

  /** Lets the network work faultlessly until nothing is left in it. */
  async function calmly(work) {
    for (let count = 0; await network.step(0); count++) if (count > ENDLESS) throw new Error('The devices never rest');
    return Promise.race([work, settle().then(() => Promise.reject(new Error('A device is stuck')))]);
  }

  async function launch(seat) {
    seat.device.kill();
    for (const tab of seat.tabs.splice(0)) tab.close();
    while (seat.tabs.length < seat.tabCount) seat.tabs.push(await seat.device.start());
  }

  return { server, clock, chance, model, network, seats, note, calmly, launch };
}
