import { RECEIPT_LIMITS } from '@set-defteri/domain/scans';
import { useRef, useState } from 'react';
import { useServices } from '../../../core/services';
import { useNavigation, usePorts } from '../../../core/shell';
import type { LocalFile } from '../../../ports/local-file';
import { useDrafts, useScanner } from '../drafts/use-drafts';

export type Mode = 'single' | 'batch';

export interface LeftOut {
  name: string;
  code: string;
}

export type Intake = ReturnType<typeof useIntake>;

/** Makes drafts of files, wherever they come from. Single mode goes on to the review; batch mode stays for more. */
export function useIntake(projectId: string) {
  const { newId } = useServices();
  const { filePicker, navigator } = usePorts();
  const { replace } = useNavigation();
  const scanner = useScanner();
  const [mode, setMode] = useState<Mode>('single');
  const [batchId, setBatchId] = useState(newId);
  const [leftOut, setLeftOut] = useState<LeftOut[]>([]);
  const [arriving, setArriving] = useState(0);
  const intakes = useRef(0);

  const drafts = useDrafts(projectId) ?? [];
  const batch = drafts.filter((draft) => draft.batchId === batchId);
  const room = Math.max(0, RECEIPT_LIMITS.batch - batch.length - arriving);
  const review = (draftId?: string) => replace({ name: 'scanReview', projectId, draftId });

  async function take(files: LocalFile[]) {
    if (files.length === 0) return;
    const turn = ++intakes.current;
    const admitted = files.slice(0, room);
    const refused = files.slice(room).map(({ name }) => ({ name, code: 'batch_full' }));
    let draftId: string | undefined;

    setArriving((count) => count + admitted.length);
    for (const file of admitted) {
      const added = await scanner().add(file, { projectId, batchId });
      if (added.ok) draftId = added.draft.id;
      else refused.push({ name: file.name, code: added.code });
      setArriving((count) => count - 1);
    }
    setLeftOut(refused);

    // Shrinking twenty photos takes a while, in which the person may have left or dropped some more.
    const isAwaited = turn === intakes.current && navigator.current()?.name === 'scan';
    if (mode === 'single' && refused.length === 0 && isAwaited) review(files.length === 1 ? draftId : undefined);
  }

  return {
    mode,
    setMode,
    batch,
    /** How many files are still being shrunk and stored. */
    arriving,
    room,
    leftOut,
    /** All of the project's drafts, those of earlier batches too. */
    waiting: drafts.length,
    take,
    review,
    pickPhotos: async () => take(await filePicker.pickPhotos(room)),
    pickPdfs: async () => take(await filePicker.pickPdfs(room)),
    startNewBatch: () => setBatchId(newId()),
    dismissLeftOut: () => setLeftOut([]),
  };
}
