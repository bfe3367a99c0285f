import { statementOf } from '@set-defteri/domain/closings';
import { hashOf } from '../../app/test/memory-disk';
import { checkConverged, checkMoneyIsConserved } from './audit';
import { look } from './events';
import { PEOPLE, PROJECT_ID, stateOf, viewOf } from './world';

/** Longer than a request's timeout and the longest backoff together. */
const RETRY_MS = 46_000;

const tabsOf = ({ seats }) => seats.flatMap(({ tabs }) => tabs);
const waitingIn = (world) => tabsOf(world).flatMap((tab) => stateOf(tab).attention);
const ownersTab = (world) => tabsOf(world).find((tab) => viewOf(tab)?.me.role === 'owner');
const tablesOf = ({ server }) => server.read('projects', 'memberships', 'expenses', 'advances', 'closings');

/** Everyone opens the app, again and again, until a round changes nothing on the server. */
async function comeToRest(world) {
  for (let before = '', round = 0; round < 10; round++) {
    for (const seat of world.seats) for (const tab of seat.tabs) await world.calmly(look(world, { ...seat, tab }));
    const tables = await tablesOf(world);
    const wantsMore = tabsOf(world).some((tab) => stateOf(tab).account?.invitations.length !== 0);
    if (!wantsMore && before === JSON.stringify(tables)) return tables;
    before = JSON.stringify(tables);
  }
  throw new Error('The devices never come to rest');
}

async function endFaults(world) {
  for (const seat of world.seats) {
    seat.device.killAfterWrites(Infinity);
    seat.device.disk.full = false;
    seat.device.online.value = true;
    if (seat.device.isKilled()) await world.launch(seat);
  }
  await world.calmly();
  world.clock.skip(RETRY_MS);
  await world.calmly(await world.clock.pass(0));
}

function checkDevices(world, tables) {
  for (const { name, tabs } of world.seats) {
    world.note('checked', name);
    for (const tab of tabs) checkConverged(stateOf(tab), tables);
  }
  const owner = ownersTab(world);
  if (owner) checkMoneyIsConserved((id) => statementOf(viewOf(owner).books, id).toSettle, tables);
}

/** A device can tell that the server lacks a row or a photo only while its person may see that row. */
async function giveAccessBack(world) {
  for (const tab of ownersTab(world) ? [] : tabsOf(world)) {
    const offer = stateOf(tab).attention.find(({ command }) => command.intent.type === 'project.create');
    if (offer) await world.calmly(tab.workspace().resend(offer.command.id));
  }
  const tab = ownersTab(world);
  const runAll = (intents) => world.calmly(tab.workspace().runAll(PROJECT_ID, intents));
  await runAll(PEOPLE.map((email) => ({ type: 'invitation.send', membershipId: world.chance.newId(), email })));
  await comeToRest(world);
  await runAll(
    [...viewOf(tab).books.memberships.keys()].map((id) => ({ type: 'crew.setRole', membershipId: id, role: 'owner' })),
  );
  checkDevices(world, await comeToRest(world));
}

/** Ends the faults, lets the devices finish, and throws where a promise was broken. */
export async function judge(world) {
  const { server, model } = world;
  await endFaults(world);
  const atRest = await comeToRest(world);
  checkDevices(world, atRest);
  if (!model.wasRestored) model.checkNothingIsLost(waitingIn(world));
  const awaitsPhoto = atRest.expenses.some(({ receipt_state, deleted }) => receipt_state === 'awaited' && !deleted);
  if (model.wasRestored || awaitsPhoto) await giveAccessBack(world);

  // What is on disk must be as right as what was in memory.
  const tables = await tablesOf(world);
  for (const seat of world.seats) {
    await world.launch(seat);
    // A sign-in on a full disk lasts only until the app closes.
    if (!stateOf(seat.tabs[0]).user) await world.calmly(look(world, { ...seat, tab: seat.tabs[0] }));
  }
  checkDevices(world, tables);

  const { receiptFiles } = await server.read('receipt_files');
  const hashesOf = (id) =>
    receiptFiles.filter((file) => file.expense_id === id).map(({ key }) => hashOf(server.files.get(key)));
  model.sawRequest([], tables);
  model.checkNothingIsLost(waitingIn(world));
  model.checkPhotos(waitingIn(world), hashesOf);
  model.checkNoFalseAlarm(waitingIn(world));
}
