import { Linking } from 'react-native';
import { createLinks } from './links';

test.each([
  ['https://set.example/app/sign-up?email=ipek%40example.com', ['/sign-up?email=ipek%40example.com']],
  ['setdefteri://app/settings?drive=connected', ['/settings?drive=connected']],
  ['https://set.example/app/sign-up?invitation=abc&email=ipek%4', ['/sign-up?invitation=abc&']],
  ['https://set.example.org/app/projects', []],
])('the link %s opens %j', (url, expected) => {
  const opened = [];
  createLinks('https://set.example').watchIncoming((path) => opened.push(path));
  const [, receive] = Linking.addEventListener.mock.lastCall;
  receive({ url });
  expect(opened).toEqual(expected);
});
