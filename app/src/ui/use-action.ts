import { useRef, useState } from 'react';
import { useFeedback } from './host';

/** What a control does. While a promise that it returns is pending the control is busy, and a failure is shown. */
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
      await result;
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [() => void run(), busy];
}
