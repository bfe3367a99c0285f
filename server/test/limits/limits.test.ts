import { afterAll, expect, test } from 'vitest';
import { createLocalReader } from '../../src/adapters/reader';
import { reporting } from '../reporting';
import { startTestServer } from '../test-server';
import { costOf } from './cost';
import * as files from './files';
import { attaching, DONE, pulling, reportingLines, reportingOn, scanning, spending, syncing } from './uses';

const MB = 1024 * 1024;
const CAPS = { megabytes: 1536, secondsToRefuse: 15, secondsToDo: 120 };

// Each is a limit as docs/limits.md states it, what of, the answer just past it, and a use.
const QUICK = [
  [25 * MB, 'bytes of a receipt', 'request_too_large', attaching(files.photoOfBytes)],
  [64e6, 'pixels of a receipt', 'too_many_pixels', attaching(files.photoOfPixels('jpeg'))],
  [20, 'pages of a receipt', 'too_many_pages', attaching(files.pdfOfPages)],
  [5 * MB, 'bytes of a template', 'request_too_large', reportingOn(files.formOfBytes)],
  [500, 'commands in a sync', 'request_invalid', syncing],
  [1e9, 'kuruş in an expense', 'command_invalid', spending],
];
const SLOW = [
  [64e6, 'pixels of a scanned JPEG', 'too_many_pixels', scanning(files.photoOfPixels('jpeg'))],
  [64e6, 'pixels of a scanned PNG', 'too_many_pixels', scanning(files.photoOfPixels('png'))],
  [20, 'pages of a scan', 'too_many_pages', scanning(files.pdfOfPages)],
  [100 * MB, 'unpacked bytes of text in a template', 'template_unpacks_too_large', reportingOn(files.formOfText)],
  [2e6, 'cells in a template', 'template_unpacks_too_large', reportingOn(files.formOfCells)],
  [200_000, 'lines in the default report', 'too_many_lines', reportingLines({ onForm: false })],
  [200_000, "lines on a company's form", 'too_many_lines', reportingLines({ onForm: true })],
  [50_000, 'expenses in a project', DONE, pulling],
];
const STYLED = [
  [1_000_000, 'nodes of styles in a template', 'template_unpacks_too_large', reportingOn(files.formOfStyles)],
  [999_000, 'nodes of styles in a template', DONE, reportingOn(files.formOfStyles)],
];

const reader = createLocalReader();
afterAll(() => reader.close());
const server = await startTestServer({ reader });

const fromBothSides = (limits) =>
  limits.flatMap(([limit, what, past, setUp]) => [
    [limit + 1, what, past, setUp],
    [limit, what, DONE, setUp],
  ]);
const prepare = async (setUp, size) => setUp({ ...(await reporting(server)), server }, size);

if (import.meta.env.MODE === 'limits') {
  test.each([...fromBothSides([...QUICK, ...SLOW]), ...STYLED])(
    '%i %s: %s',
    { timeout: 600_000 },
    async (size, what, expected, setUp) => {
      const { outcome, seconds, megabytes } = await costOf(await prepare(setUp, size));
      process.stdout.write(
        `${size} ${what}: ${outcome} in ${Math.round(seconds)} CPU s and ${Math.round(megabytes)} MB\n`,
      );
      expect(outcome).toBe(expected);
      expect(megabytes).toBeLessThan(CAPS.megabytes);
      expect(seconds).toBeLessThan(expected === DONE ? CAPS.secondsToDo : CAPS.secondsToRefuse);
    },
  );
} else {
  test.each(fromBothSides(QUICK))('%i %s: %s', async (size, _, expected, setUp) => {
    const work = await prepare(setUp, size);
    expect(await work()).toBe(expected);
  });
}
