import type { Feature } from '../core/shell';
import { projects } from './projects';

export const FEATURES: Feature[] = [projects];
