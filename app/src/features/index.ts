import type { Feature } from '../core/shell';
import { accounts } from './accounts';
import { advances } from './advances';
import { analytics } from './analytics';
import { attention } from './attention';
import { closings } from './closings';
import { credits } from './credits';
import { expenses } from './expenses';
import { notifications } from './notifications';
import { projects } from './projects';
import { reports } from './reports';
import { review } from './review';
import { scans } from './scans';
import { settings } from './settings';
import { team } from './team';
import { templates } from './templates';

export const FEATURES: Feature[] = [
  accounts,
  settings,
  projects,
  expenses,
  review,
  attention,
  scans,
  analytics,
  reports,
  templates,
  credits,
  advances,
  closings,
  team,
  notifications,
];
