import { pushMessage } from '@set-defteri/domain/push';
import { screen } from '@testing-library/react-native';
import { press } from '../../../test/gestures';
import { settle } from '../../../test/memory-clock';
import { memoryDevice } from '../../../test/memory-device';
import { memoryNavigator } from '../../../test/memory-navigator';
import { memoryNotifications, serveInbox } from '../../../test/memory-notifications';
import { memoryProduction } from '../../../test/memory-production';
import { happen, prepareApp, renderApp } from '../../../test/render-app';
import { projects } from '../projects';
import { notificationChoice } from '../settings/notification-choice';
import { notifications } from '.';

const MINUTE = 60_000;
const PUSHED = { address: { service: 'fcm', token: 'phone' }, push: ['fcm'] };

function set({ push, ...system } = {}) {
  const production = memoryProduction();
  const device = memoryDevice(production.server);
  const centre = memoryNotifications(system);
  const options = {
    as: production.member,
    device,
    ports: { notifications: centre },
    features: [projects, notifications],
  };
  return {
    ...production,
    device,
    centre,
    inbox: serveInbox(production, { push }),
    shownIds: () => centre.shown.map(({ id }) => id),
    /** Opens the app, or another tab of it. */
    start: (given?) => prepareApp(memoryNavigator(), production, { ...options, ...given }),
    show: (at) => renderApp(production, { ...options, at }),
  };
}

const choose = ({ services }, on) => notificationChoice(services.workspace()).set(on).then(settle);

test('news shows once, with two tabs open and after a restart', async () => {
  const { start, inbox, clock, centre } = set();
  const tabs = [await start(), await start()];
  inbox.add('advance_rejected');
  await clock.pass(MINUTE);

  for (const { services } of tabs) services.close();
  await start();
  await clock.pass(MINUTE);

  expect(centre.shown).toMatchObject([{ title: 'Kısa Film', body: 'Selin avans talebinizi reddetti.' }]);
});

test('a first sign-in shows nothing of an old inbox, nor later what was read elsewhere', async () => {
  const { start, inbox, clock, shownIds } = set();
  inbox.add();
  await start();
  inbox.add('report_ready', { read: true });
  const news = inbox.add();
  await clock.pass(MINUTE);
  expect(shownIds()).toEqual([news.id]);
});

test.each([
  ['a browser', {}],
  ['a phone whose server has no push', { address: PUSHED.address }],
])('%s shows the newest three of those that came while it was closed', async (_, system) => {
  const { start, inbox, clock, shownIds } = set(system);
  (await start()).services.close();
  const missed = Array.from({ length: 5 }, () => inbox.add().id);
  await clock.pass(MINUTE);
  await start();
  expect(shownIds()).toEqual(missed.slice(2));
});

test('a hidden tab still hears the news', async () => {
  const { start, inbox, clock, device, shownIds } = set();
  await start();
  device.foreground.set(false);
  await clock.pass(10 * MINUTE);
  const news = inbox.add();
  await clock.pass(MINUTE);
  expect(shownIds()).toEqual([news.id]);
});

test('what the system showed as a push, to an app in the background or closed, is not shown again', async () => {
  const { start, inbox, clock, device, shownIds } = set(PUSHED);
  device.clockErrorMs = -60 * MINUTE;
  const app = await start();
  device.foreground.set(false);
  await clock.pass(MINUTE);
  inbox.add();
  device.foreground.set(true);
  await clock.pass(MINUTE);

  app.services.close();
  inbox.add();
  await start();
  await clock.pass(MINUTE);
  const whileOpen = inbox.add();
  await clock.pass(MINUTE);

  expect(shownIds()).toEqual([whileOpen.id]);
});

test('switched off with no signal, the address is forgotten later, and switching on replays nothing', async () => {
  const { start, inbox, clock, device, shownIds } = set(PUSHED);
  const app = await start();
  expect(inbox.pushAddress).toEqual(PUSHED.address);

  device.online.set(false);
  await choose(app, false);
  device.online.set(true);
  await clock.pass(MINUTE);
  expect(inbox.pushAddress).toBeNull();

  inbox.add();
  await clock.pass(MINUTE);
  await choose(app, true);
  const news = inbox.add();
  await clock.pass(MINUTE);
  expect([inbox.pushAddress, shownIds()]).toEqual([PUSHED.address, [news.id]]);
});

test.each([
  ['invited', 'projects'],
  ['advance_requested', 'advances'],
  ['report_ready', 'reports'],
])('a tap on %s that starts a signed-out app opens %s after sign-in, and reads it', async (event, name) => {
  const { start, inbox, member, server, projectId } = set();
  const centre = memoryNotifications({ startedBy: pushMessage(inbox.add(event), 'tr') });
  const { launch, navigator, services } = await start({ as: null, ports: { notifications: centre } });
  await launch();
  expect(navigator.current()).toEqual({ name: 'signIn' });

  await services.session.signIn({ email: member.user.email, password: 'any password' }).then(settle);

  expect(navigator.current()).toMatchObject(name === 'projects' ? { name } : { name, projectId });
  expect(server.notifications).toMatchObject([{ read: true }]);
});

test.each([
  ['Haber ver', 'denied', 1],
  ['Haber ver', 'unasked', 1],
  ['Gerek yok', 'granted', 0],
])('after "%s", where the system would answer %s, nothing asks again or shows', async (choice, answer, timesAsked) => {
  const { show, inbox, clock, centre, projectId } = set({ permission: 'unasked', answer });
  const app = await show({ name: 'home', projectId });
  await press(choice);
  screen.unmount();
  app.services.close();

  await show({ name: 'home', projectId });
  await screen.findByText('Fiş tara');
  inbox.add();
  await happen(() => clock.pass(MINUTE));

  expect(screen.queryByText(/haber verelim mi/)).toBeNull();
  expect(centre).toMatchObject({ timesAsked, shown: [] });
});

test('opening the inbox reads it, and what was new keeps its mark meanwhile', async () => {
  const { show, inbox, server } = set();
  inbox.add('report_ready', { read: true });
  inbox.add('advance_approved');
  await show({ name: 'inbox' });
  await screen.findByText('Raporunuz hazır.');
  await happen();

  expect(server.notifications).toMatchObject([{ read: true }, { read: true }]);
  expect(screen.getByRole('link', { name: /YENİ/ })).toHaveTextContent(/talebinizi onayladı/);
});
