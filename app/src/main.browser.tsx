import './adapters/browser/no-eval';
import { showInPage } from './adapters/browser/page';
import { browserPorts } from './adapters/browser/ports';
import { createApp } from './create-app';

void showInPage(createApp(browserPorts(location.origin)));
