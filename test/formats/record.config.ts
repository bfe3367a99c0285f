import { mergeConfig } from 'vitest/config';
import serverTests from '../../server/vitest.config.ts';

// Recording uses the tests' own server, and so runs where they do.
export default mergeConfig(serverTests, { test: { dir: import.meta.dirname, include: ['record.ts'] } });
