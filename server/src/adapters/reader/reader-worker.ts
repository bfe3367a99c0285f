import { dayOf } from '@set-defteri/domain/calendar';
import type { ReadingOutcome } from '@set-defteri/domain/scans';
import sharp from 'sharp';
import { loadEngines, type Engines } from './engines';
import { readFile } from './read-file';

export interface ReadingTask {
  file: Uint8Array;
  modelFolder?: string;
}

// A worker keeps to one core, and never sees the same picture twice.
sharp.concurrency(1);
sharp.cache(false);
// Tesseract's thread would keep this process alive after the server has been killed.
process.once('disconnect', () => process.exit());

// The HEIC decoder prints its complaints, and standard output belongs to the parent's own answers.
console.log = console.error;

let engines: Engines | undefined;

export default async function read({ file, modelFolder }: ReadingTask): Promise<ReadingOutcome> {
  engines ??= await loadEngines(modelFolder);
  return readFile(engines, file, dayOf(Date.now()));
}
