import type { Feature } from '../core/shell';
import { accounts } from './accounts';
import { attention } from './attention';
import { expenses } from './expenses';
import { projects } from './projects';
import { scans } from './scans';
import { settings } from './settings';

export const FEATURES: Feature[] = [accounts, settings, projects, expenses, attention, scans];
