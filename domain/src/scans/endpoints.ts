import * as z from 'zod';
import { endpoint } from '../api';
import { Receipt } from '../books';
import { Id } from '../text';
import { Reading, RECEIPT_LIMITS, Unreadable } from './reading';

export const MAX_SCANS_ASKED = 100;

/** With `reader_failed` the fault is the engine's and not the file's, so another try may work. */
const ScanProblem = z.enum([...Unreadable.options, 'reader_failed']);

export const ScanResult = z.discriminatedUnion('state', [
  z.object({ state: z.literal('processing') }),
  z.object({ state: z.literal('ready'), reading: Reading }),
  z.object({ state: z.literal('failed'), problem: ScanProblem }),
]);
export type ScanResult = z.infer<typeof ScanResult>;

const Hash = Receipt.shape.hash;
const path = '/projects/:projectId/scans/:hash';
const params = z.object({ projectId: Id, hash: Hash });

export const uploadScan = endpoint({
  method: 'PUT',
  path,
  summary: 'Send a photo or a PDF to be read',
  params,
  body: { file: true, maxBytes: RECEIPT_LIMITS.bytes },
});

export const retryScan = endpoint({
  method: 'POST',
  path: `${path}/retry`,
  summary: 'Read a failed scan again, or answer 404 where its file must be sent',
  params,
});

export const getScanResults = endpoint({
  method: 'POST',
  path: '/projects/:projectId/scan-results',
  summary: "What has become of this person's scans",
  params: z.object({ projectId: Id }),
  body: z.object({ hashes: z.array(Hash).min(1, 'required').max(MAX_SCANS_ASKED, 'list_too_long') }),
  /** By hash. A file that the server does not have is left out. */
  reply: z.object({ results: z.record(z.string(), ScanResult) }),
});

export const downloadScanPicture = endpoint({
  method: 'GET',
  path: `${path}/picture`,
  summary: 'Fetch a scanned file as a JPEG that any screen can show',
  params,
  reply: { file: true },
});
