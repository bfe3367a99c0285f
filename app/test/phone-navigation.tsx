import { act, render, screen, within } from '@testing-library/react-native';
import { ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock';
import { createNavigator } from '../src/adapters/phone/navigator';

/** Starts the phone's navigator on the library's own double of its native side. */
export async function startOnPhone(createAppWith) {
  mockNativeComponents();
  const { navigator, start } = createNavigator();
  const app = createAppWith(navigator);
  await act(async () => start(app));
  render(<ApplicationMock entryPoint={() => {}} />);
  return navigator;
}

/** Covered screens stay mounted, so look only in the top one. */
export const topScreen = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
