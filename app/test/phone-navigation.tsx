import { render, screen, within } from '@testing-library/react-native';
import { ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock';
import { createNavigator } from '../src/adapters/phone/navigator';
import { happen, NoInsets } from './render-app';

/** Starts the phone's navigator on the library's own double of its native side. */
export async function startOnPhone(createAppWith) {
  mockNativeComponents();
  const { navigator, start } = createNavigator();
  const app = await createAppWith(navigator);
  await happen(() => start(app));
  render(<ApplicationMock entryPoint={() => {}} />, { wrapper: NoInsets });
  await happen();
  return navigator;
}

/** Covered screens stay mounted, so look only in the top one. */
export const topScreen = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
