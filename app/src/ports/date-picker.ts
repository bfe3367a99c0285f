import type { Day } from '@set-defteri/domain/calendar';
import type { Language } from '@set-defteri/domain/text';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Day;
  latest?: Day;
  language: Language;
  /** For a calendar that has no buttons of its own. */
  labels: { done: string; cancel: string };
  /** With null where the person picked nothing. */
  onClose: (picked: Day | null) => void;
}

/**
 * The platform's calendar. It opens as it mounts, beside its parent in a browser. Not every browser says when its
 * calendar is dismissed, so give it a new `key` for each opening.
 */
export type DatePicker = ComponentType<DatePickerProps>;
