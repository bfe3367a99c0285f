import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Text, TextInput } from 'react-native';
import { Navigation } from 'react-native-navigation';
import { startOnPhone, topScreen } from '../../../test/phone-navigation';
import { pathOf } from '../../core/routes';

function ScreenRoot({ route, active }) {
  const [typed, setTyped] = useState('');
  return (
    <>
      <Text>{`${pathOf(route)} ${active ? 'active' : 'covered'}`}</Text>
      <TextInput aria-label="Note" value={typed} onChangeText={setTyped} />
    </>
  );
}

const start = () => startOnPhone((navigator) => ({ ScreenRoot, launch: () => navigator.reset({ name: 'projects' }) }));
const go = (move) => act(async () => move());
const type = (text) => fireEvent.changeText(topScreen().getByLabelText('Note'), text);
const stack = () => screen.getAllByText(/^\/app/).map(({ props }) => props.children);

test('a covered screen keeps what was typed, and is active again after going back', async () => {
  const navigator = await start();
  type('Kayıp Şehir');

  await go(() => navigator.push({ name: 'inbox' }));
  expect(stack()).toEqual(['/app/projects covered', '/app/inbox active']);

  await go(() => navigator.back({ name: 'settings' }));
  expect(stack()).toEqual(['/app/projects active']);
  expect(topScreen().getByDisplayValue('Kayıp Şehir')).toBeTruthy();

  await go(() => navigator.back({ name: 'settings' }));
  expect(stack()).toEqual(['/app/settings active']);
});

test('a new query keeps the screen mounted', async () => {
  const navigator = await start();
  type('Kayıp Şehir');

  await go(() => navigator.replace({ name: 'projects', invitation: 'abc' }));
  expect(stack()).toEqual(['/app/projects?invitation=abc active']);
  expect(topScreen().getByDisplayValue('Kayıp Şehir')).toBeTruthy();
});

test('moves made at once, as by a notification, all happen in order', async () => {
  const navigator = await start();
  await go(() => {
    navigator.push({ name: 'newProject' });
    navigator.switchTo({ name: 'settings' });
    navigator.push({ name: 'credits' });
  });
  expect(stack()).toEqual(['/app/settings covered', '/app/credits active']);
});

test('a screen that the system closes is forgotten', async () => {
  const navigator = await start();
  let topId;
  Navigation.events().registerComponentDidAppearListener(({ componentId }) => (topId = componentId));
  await go(() => navigator.push({ name: 'inbox' }));

  await go(() => Navigation.pop(topId));

  expect(navigator.current()).toEqual({ name: 'projects' });
  expect(stack()).toEqual(['/app/projects active']);
});

test("Android's Back leads from a tab to Home and on to Projects, and only then leaves the app", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const navigator = await start();
  const [, pressBack] = listen.mock.lastCall;
  const projectId = crypto.randomUUID();
  await go(() => navigator.switchTo({ name: 'expenses', projectId, search: 'büfe' }));

  await go(() => navigator.push({ name: 'inbox' }));
  expect(await go(pressBack)).toBe(false);
  await go(() => navigator.back({ name: 'projects' }));

  expect([await go(pressBack), navigator.current()]).toEqual([true, { name: 'home', projectId }]);
  expect([await go(pressBack), navigator.current()]).toEqual([true, { name: 'projects' }]);
  expect(await go(pressBack)).toBe(false);
});

test('a held screen answers the back button itself and cannot be swiped away, until it is released', async () => {
  const navigator = await start();
  await go(() => navigator.push({ name: 'newProject' }));
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const swipes = [];
  Navigation.events().registerCommandListener((name, { options }) => name === 'mergeOptions' && swipes.push(options));
  const onAttempt = jest.fn();

  const release = await go(() => navigator.holdBack(onAttempt));
  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(true);

  await go(() => navigator.push({ name: 'inbox' }));
  expect(pressBack()).toBe(false);
  expect(onAttempt).toHaveBeenCalledTimes(1);

  await go(release);
  expect(swipes).toEqual([{ popGesture: false }, { popGesture: true }]);
});
