import { screen, userEvent } from '@testing-library/react-native';
import { memoryProduction } from '../../../test/memory-production';
import { happen, renderApp } from '../../../test/render-app';
import { Screen } from '../../ui';
import { ROUTE_NAMES } from '../routes';

const showing = (screens) => [
  {
    screens: Object.fromEntries(
      ROUTE_NAMES.map((name) => [name, async () => ({ default: screens[name] ?? (() => <Screen title={name} />) })]),
    ),
  },
];

async function start({ as, at, ports, screens = {} }) {
  const production = memoryProduction();
  const { projectId } = production;
  const app = await renderApp(production, {
    as: production[as],
    at: at && { name: at, projectId },
    ports,
    features: showing(screens),
  });
  const signIn = ({ user }) => happen(() => app.services.session.signIn({ email: user.email, password: 'any' }));
  return { ...production, ...app, signIn, top: () => app.navigator.current().name };
}

function endSession({ server, services }) {
  server.sessionTokens.clear();
  server.refreshTokens.clear();
  return happen(() => services.workspace().syncNow());
}

test('a normal start opens Sign in, and Projects after it', async () => {
  const app = await start({});
  expect(await screen.findByRole('heading', { name: 'signIn' })).toBeVisible();
  await app.signIn(app.member);
  expect(await screen.findByRole('heading', { name: 'projects' })).toBeVisible();
});

test('a notification tapped while signed out opens its screen after sign-in', async () => {
  const app = await start({ at: 'advances' });
  expect(app.top()).toBe('signIn');
  await app.signIn(app.member);
  expect(app.navigator.current()).toEqual({ name: 'advances', projectId: app.projectId });
  expect(await screen.findByRole('heading', { name: 'advances' })).toBeVisible();
});

test("an invitation's link takes its token to Projects for someone who is signed in", async () => {
  const links = { watchIncoming: (open) => open('/sign-up?invitation=abc&email=emre%40example.com') };
  const app = await start({ as: 'member', ports: { links } });
  expect(app.navigator.current()).toEqual({ name: 'projects', invitation: 'abc' });
});

test.each([
  ['member', 'expenses'],
  ['owner', 'projects'],
])("after the member's refresh is refused, the %s signs in to %s", async (next, expected) => {
  const app = await start({ as: 'member', at: 'expenses' });
  await endSession(app);
  expect(app.top()).toBe('signIn');
  await app.signIn(app[next]);
  expect(app.top()).toBe(expected);
});

test("a member is kept out of an owner's screen", async () => {
  await start({ as: 'member', at: 'reports' });
  expect(await screen.findByText('Burası proje sahiplerine açık')).toBeVisible();
});

test('someone removed while looking at a project is told so', async () => {
  const app = await start({ as: 'member', at: 'home' });
  await screen.findByRole('heading', { name: 'home' });
  app.owner.does({ type: 'crew.remove', membershipId: app.member.id });
  await happen(() => app.services.workspace().syncNow());
  expect(await screen.findByText('Artık bu projede değilsiniz')).toBeVisible();
});

test('a double tap opens one screen, and Back from a linked screen leads to its parent', async () => {
  const app = await start({ as: 'owner', at: 'templates' });
  await happen(() => [1, 2].forEach(() => app.navigation.push({ name: 'credits' })));
  await happen(app.navigation.back);
  expect(app.top()).toBe('templates');
  await userEvent.press(await screen.findByRole('button', { name: 'Geri' }));
  expect(app.navigator.current()).toEqual({ name: 'reports', projectId: app.projectId });
});

test('leaving typed text asks first, by the back button or for a notification', async () => {
  const app = await start({
    as: 'member',
    at: 'newExpense',
    screens: { newExpense: () => <Screen title="form" unsaved /> },
  });
  await screen.findByText('form');
  await happen(app.navigator.pressSystemBack);
  await userEvent.press(screen.getByRole('button', { name: 'Düzenlemeye dön' }));
  expect(app.top()).toBe('newExpense');

  await happen(() => app.navigation.open({ name: 'inbox' }));
  expect(app.top()).toBe('newExpense');
  await userEvent.press(screen.getByRole('button', { name: 'Kaydetmeden çık' }));
  expect(app.top()).toBe('inbox');
});

test('a screen that crashes is reported, and the tabs still work', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('broken');
  function home() {
    throw error;
  }
  const app = await start({ as: 'member', at: 'home', screens: { home } });
  expect(await screen.findByText('Yüklenemedi')).toBeVisible();
  expect(app.device.reports).toEqual([{ error, kind: 'crash', projectId: app.projectId }]);
  await userEvent.press(screen.getByRole('link', { name: 'Avanslar' }));
  expect(await screen.findByRole('heading', { name: 'advances' })).toBeVisible();
  logged.mockRestore();
});

test("the screens follow the account's language", async () => {
  const app = await start({ as: 'member', at: 'home' });
  await happen(() => app.services.session.updateUser({ ...app.member.user, language: 'en' }));
  expect(screen.getByRole('link', { name: 'Expenses' })).toBeVisible();
});
