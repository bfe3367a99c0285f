import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Device } from '../../ports/device';

export const watchForeground: Device['watchForeground'] = (listener) => {
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => {
    // On iOS an app under a system dialog is only `inactive`.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
};

export function createDevice(): Device {
  // Left alone, it asks Google every minute whether the internet works. Sync finds that out from our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    watchOnline: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    watchForeground,
  };
}
