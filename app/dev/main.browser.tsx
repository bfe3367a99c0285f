import '../src/adapters/browser/no-eval';
import { showInPage } from '../src/adapters/browser/page';
import { browserPorts } from '../src/adapters/browser/ports';
import { createApp } from '../src/create-app';
import type { Ports } from '../src/ports';
import { createTestStore } from './test-store';

const standIns: Partial<Ports> = { purchases: createTestStore(location.origin) };

void showInPage(createApp({ ...browserPorts(location.origin), ...standIns }));
