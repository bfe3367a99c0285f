import { getScanResults, MAX_SCANS_ASKED, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { failureCode, type Workspace } from '../../../core/services';
import { answered, failed, handedIn, type Draft } from './draft';
import type { DraftShelf } from './draft-shelf';

/** These say nothing about the draft, which simply waits. */
const isCutOff = (error: unknown) => ['offline', 'session_expired'].includes(failureCode(error));

/** Answers with the problem, if there is one. */
async function handIn({ api, photos }: Workspace, { projectId, receipt: { hash }, sent }: Draft) {
  const params = { projectId, hash };
  const upload = () => api.upload(uploadScan, { params }, (request) => photos.upload(hash, request));
  const uploadIfSwept = (error: unknown) => (failureCode(error) === 'not_found' ? upload() : Promise.reject(error));

  if (!(await photos.uriOf(hash))) return 'file_damaged';
  try {
    await (sent ? api.call(retryScan, { params }).catch(uploadIfSwept) : upload());
    return null;
  } catch (error) {
    if (isCutOff(error)) throw error;
    return failureCode(error);
  }
}

/** Sends the queued drafts. Rejects where any must wait for a connection. */
export async function sendDrafts(workspace: Workspace, drafts: DraftShelf): Promise<void> {
  async function send(draft: Draft) {
    const problem = await handIn(workspace, draft);
    await drafts.advance(draft, (stored) => (problem ? failed(stored, problem, workspace.now()) : handedIn(stored)));
  }

  // Another tab may have sent some.
  await drafts.reload();
  const errors: unknown[] = [];
  for (const draft of drafts.all()) {
    const isWanted = draft.state === 'queued' && drafts.all().some(({ id }) => id === draft.id);
    // One file that will not go must not hold up the rest.
    if (isWanted) await send(draft).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Asks after the drafts that the server is reading. */
export async function fetchResults({ api, now }: Workspace, drafts: DraftShelf): Promise<void> {
  const awaited = drafts.all().filter(({ state }) => state === 'processing');

  for (const projectId of new Set(awaited.map((draft) => draft.projectId))) {
    const asked = awaited.filter((draft) => draft.projectId === projectId).slice(0, MAX_SCANS_ASKED);
    const body = { hashes: asked.map(({ receipt }) => receipt.hash) };
    // Null for a project that the person is no longer in.
    const reply = await api
      .call(getScanResults, { params: { projectId }, body })
      .catch((error) => (failureCode(error) === 'not_found' ? null : Promise.reject(error)));

    for (const draft of asked) {
      const result = reply?.results[draft.receipt.hash];
      if (result?.state === 'processing') continue;
      await drafts.advance(draft, (stored) =>
        reply ? answered(stored, result, now()) : failed(stored, 'not_found', now()),
      );
    }
  }
}
