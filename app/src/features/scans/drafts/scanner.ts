import type { EngineState, PhotoProblem, Workspace } from '../../../core/services';
import type { App } from '../../../core/shell';
import type { LocalFile } from '../../../ports/local-file';
import { queued, retryTimeOf, type Draft } from './draft';
import { openDraftShelf } from './draft-shelf';
import { fetchResults, sendDrafts } from './rounds';

/** A reading takes about a second. The longer nothing comes, the less often the server is asked. */
const pollAfterMs = (quietMs: number) => Math.min(250 + Math.abs(quietMs) / 20, 5000);

/** Saving its expense is the one write that confirms a draft, so there is no halfway for the app to die at. */
export const isConfirmed = ({ id, projectId }: Draft, projects: EngineState['projects']): boolean =>
  projects.some(({ project, books }) => project.id === projectId && books.expenses.has(id));

type Added = { ok: true; draft: Draft } | { ok: false; code: PhotoProblem };

export type Scanner = ReturnType<typeof openScanner>;

/** Gets one person's drafts read, whichever screen is open, from sign-in to sign-out. */
export function openScanner({ services, ports }: App, workspace: Workspace, onChange: (drafts: Draft[]) => void) {
  const { now, loop } = workspace;
  let changedAt = now();

  const drafts = openDraftShelf(workspace, (all) => {
    changedAt = now();
    onChange(all);
    wake();
  });

  const loader = loop(() => drafts.reload().then(() => null));

  const sender = loop(async () => {
    for (const draft of drafts.all()) if (retryTimeOf(draft) <= now()) await drafts.advance(draft, queued);
    if (drafts.all().some(({ state }) => state === 'queued'))
      await ports.tabs.withLock(`scans-${workspace.userId}`, () => sendDrafts(workspace, drafts));
    const retryAt = Math.min(...drafts.all().map(retryTimeOf));
    return retryAt === Infinity ? null : Math.max(0, retryAt - now());
  });

  // Results have a loop of their own, so that they appear while the rest of a batch is still going up.
  const fetcher = loop(async () => {
    await fetchResults(workspace, drafts);
    return drafts.all().some(({ state }) => state === 'processing') ? pollAfterMs(now() - changedAt) : null;
  });

  const tidier = loop(async () => {
    const { projects } = services.state.getState();
    for (const draft of drafts.all()) if (isConfirmed(draft, projects)) await drafts.remove(draft);
    return null;
  });

  function wake(): void {
    for (const each of [tidier, sender, fetcher]) void each.wake();
  }

  const stops = [
    ...[loader, sender, fetcher, tidier].map(({ stop }) => stop),
    drafts.watchOtherTabs(() => void loader.wake()),
    ports.device.watchOnline(wake),
    ports.device.watchForeground(wake),
    services.state.subscribe((state, before) => {
      if (before.fault && !state.fault) wake();
      else if (state.projects !== before.projects) void tidier.wake();
    }),
  ];
  void loader.wake();

  async function add(file: LocalFile, place: Pick<Draft, 'projectId' | 'batchId'>): Promise<Added> {
    const kept = await workspace.keepPhoto(file);
    if (!kept.ok) return kept;
    const draft: Draft = {
      ...place,
      id: services.newId(),
      receipt: kept.receipt,
      // Drafts keep the order of the paper pile, whatever the clock does.
      createdAt: Math.max(now(), (drafts.all().at(-1)?.createdAt ?? 0) + 1),
      state: 'queued',
      sent: false,
      failures: 0,
    };
    return drafts.put(draft).then(
      () => ({ ok: true, draft }),
      () => ({ ok: false, code: 'storage_full' }),
    );
  }

  return {
    add,
    retry: (draft: Draft) => drafts.advance(draft, queued),
    discard: drafts.remove,
    restore: drafts.put,
    close: () => stops.forEach((stop) => stop()),
  };
}
