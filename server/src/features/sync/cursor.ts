import type { Commit } from '../../core/commands';

/** The device has the project and its crew up to the commit, and the other rows up to `place`. */
export interface Cursor extends Commit {
  place: number;
  role: string;
}

export const writeCursor = ({ place, counter, stamp, role }: Cursor): string => `${place}.${counter}.${stamp}.${role}`;

/** Null where it is not one of ours. */
export function readCursor(text: string): Cursor | null {
  const [, place, counter, stamp, role] = /^(\d{1,15})\.(\d{1,15})\.(\w+)\.(\w+)$/.exec(text) ?? [];
  return stamp && role ? { place: Number(place), counter: Number(counter), stamp, role } : null;
}
