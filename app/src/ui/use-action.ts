import { useRef, useState } from 'react';
import * as z from 'zod';
import { useFeedback } from './host';

const Refused = z.object({ ok: z.literal(false), code: z.string() });

/** Throws an outcome of `{ ok: false, code }`, so that the lines after it run only on success. */
export function orThrow(outcome: unknown): void {
  const refused = Refused.safeParse(outcome).data;
  if (refused) throw Object.assign(new Error(refused.code), refused);
}

/** What a control does. It is busy until the action settles, and shows a failure that is thrown or returned. */
export type Action = () => unknown;

export function useAction(action: Action): [run: () => void, busy: boolean] {
  const { showFailure } = useFeedback();
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the render that shows the first.
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setBusy(true);
      orThrow(await result);
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [() => void run(), busy];
}
