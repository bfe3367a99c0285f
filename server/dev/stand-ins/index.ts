export * from './collecting-monitor';
export * from './disk-file-store';
export * from './mail-outbox';
