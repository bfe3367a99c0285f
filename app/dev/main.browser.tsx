import { showInPage } from '../src/adapters/browser/page';
import { browserPorts } from '../src/adapters/browser/ports';
import { createApp } from '../src/create-app';
import type { Ports } from '../src/ports';

const standIns: Partial<Ports> = {};

void showInPage(createApp({ ...browserPorts(location.origin), ...standIns }));
