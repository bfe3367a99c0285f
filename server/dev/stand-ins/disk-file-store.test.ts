import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { fileStoreContract } from '../../test/contracts/file-store';
import { createDiskFileStore } from './disk-file-store';

const folder = await mkdtemp(join(tmpdir(), 'set-defteri-files-'));
afterAll(() => rm(folder, { recursive: true }));

fileStoreContract(() => createDiskFileStore(folder));
