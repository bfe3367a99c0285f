import type { Feature } from '../core/shell';
import { accounts } from './accounts';
import { projects } from './projects';
import { settings } from './settings';

export const FEATURES: Feature[] = [accounts, settings, projects];
