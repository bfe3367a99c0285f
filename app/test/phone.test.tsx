import { fireEvent } from '@testing-library/react-native';
import { Screen } from '../src/ui';
import { memoryProduction } from './memory-production';
import { startOnPhone, topScreen } from './phone-navigation';
import { happen, prepareApp } from './render-app';

const titled = (title) => async () => ({ default: () => <Screen title={title} /> });
const press = (name) => happen(() => fireEvent.press(topScreen().getByLabelText(name)));

test('the app starts on the native stack, opens a screen over its tabs and comes back', async () => {
  const production = memoryProduction();
  const features = [{ screens: { home: titled('Birinci'), scan: titled('İkinci') } }];
  const at = { name: 'home', projectId: production.projectId };
  await startOnPhone((navigator) => prepareApp(navigator, production, { as: production.member, at, features }));
  await topScreen().findByText('Birinci');

  await press('Tara');
  await topScreen().findByText('İkinci');

  await press('Geri');
  expect(topScreen().getByText('Birinci')).toBeTruthy();
});
