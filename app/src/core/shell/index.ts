export * from './app-context';
export * from './feature';
export type { Navigation } from './navigation';
export { useOpenProject } from './project-gate';
export { SECTION_ICONS, useSections } from './sections';
export * from './slot';
export * from './sync-badge';
export * from './use-shortcuts';
export * from './waiting';
