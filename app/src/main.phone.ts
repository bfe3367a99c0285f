import './adapters/phone/polyfills';
import settings from '../app.json';
import { createNavigator, createPhonePorts } from './adapters/phone';
import { createApp } from './create-app';

const ports = createPhonePorts({ ...settings, serverUrl: settings.serverUrl.replace(/\/$/, '') });
const { navigator, start } = createNavigator();
start(createApp({ ...ports, navigator }));
