export * from './pages';
export * from './pixels';
export * from './receipt-picture';
export { UnreadableFile } from './unreadable-file';
