import type { Feature } from '../core/shell';

export const FEATURES: Feature[] = [];
