import { Day } from '@set-defteri/domain/calendar';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { DatePickerProps } from '../../ports/date-picker';

/** The input only anchors the browser's calendar under its parent. */
const UNSEEN = { position: 'absolute', inset: 0, height: '100%', opacity: 0, pointerEvents: 'none' } as const;

export function DatePicker({ value, latest, onClose }: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const close = useEffectEvent(onClose);

  useLayoutEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    const finish = () => close(input.value === input.defaultValue ? null : (Day.safeParse(input.value).data ?? null));
    input.showPicker();
    if (!CSS.supports('selector(:open)')) {
      input.addEventListener('change', finish);
      return () => input.removeEventListener('change', finish);
    }
    // Turning the month already changes the value, and no event says that the calendar has closed.
    const watching = setInterval(() => {
      if (input.matches(':open')) return;
      clearInterval(watching);
      finish();
    }, 100);
    return () => clearInterval(watching);
  }, []);

  return (
    <input ref={inputRef} type="date" defaultValue={value} max={latest} tabIndex={-1} aria-hidden style={UNSEEN} />
  );
}
