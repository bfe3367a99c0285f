import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalFile } from '../../ports/local-file';
import { useFeedback } from '../../ui';
import { usePorts } from './app-context';

/** Takes the files that are dropped on a desk's window, and says whether some hang over it. */
export function useDrops(take: (files: LocalFile[]) => unknown): boolean {
  const { filePicker } = usePorts();
  const { showFailure } = useFeedback();
  const [hovering, setHovering] = useState(false);
  const drop = useEffectEvent((files: LocalFile[]) => Promise.resolve(take(files)).catch(showFailure));
  useEffect(() => filePicker.watchDrops?.({ onHover: setHovering, onDrop: (files) => void drop(files) }), [filePicker]);
  return hovering;
}
