import '../src/adapters/phone/polyfills';
import { createNavigator, createPhonePorts } from '../src/adapters/phone';
import { createApp } from '../src/create-app';
import { createTestStore } from './test-store';

/** `npm run dev`, as the iOS simulator sees it, and Android after `adb reverse`. */
const serverUrl = 'http://127.0.0.1:3000';

const ports = createPhonePorts({ serverUrl, sentryDsn: '' });
const { navigator, start } = createNavigator();
start(createApp({ ...ports, navigator, purchases: createTestStore(serverUrl) }));
