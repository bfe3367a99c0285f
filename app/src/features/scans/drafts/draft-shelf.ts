import type { Workspace } from '../../../core/services';
import type { Draft } from './draft';

export type DraftShelf = ReturnType<typeof openDraftShelf>;

const inOrder = (a: Draft, b: Draft) => a.createdAt - b.createdAt;

/** One person's drafts, on disk and mirrored in memory. `onChange` gets them all, oldest first. */
export function openDraftShelf(workspace: Workspace, onChange: (drafts: Draft[]) => void) {
  const shelf = workspace.shelf<Draft>('scans', ({ receipt }) => [receipt.hash]);
  let drafts: Draft[] | null = null;

  function show(next: Draft[]) {
    if (JSON.stringify(next.sort(inOrder)) !== JSON.stringify(drafts)) onChange((drafts = next));
  }

  async function update(id: string, change: (stored: Draft | null) => Draft | null) {
    const written: Draft[] = [];
    await shelf.update(id, (stored) => {
      const next = change(stored);
      if (next) written.push(next);
      return next;
    });
    show([...(drafts ?? []).filter((draft) => draft.id !== id), ...written]);
  }

  return {
    all: () => drafts ?? [],
    reload: async () => show(await shelf.readAll()),
    watchOtherTabs: shelf.watch,
    put: (draft: Draft) => update(draft.id, () => draft),
    remove: ({ id }: Draft) => update(id, () => null),
    /** Does nothing where the draft has gone or moved on since it was seen, as by another tab's hand. */
    advance: (seen: Draft, change: (draft: Draft) => Draft) =>
      update(seen.id, (stored) => (stored?.state === seen.state ? change(stored) : stored)),
  };
}
