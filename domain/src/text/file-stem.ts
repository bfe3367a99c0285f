/** What some file system forbids, control characters, and the marks that make a name read backwards. */
const UNFIT = /[\s\\/:*?"<>|\x7f-\x9f\u202a-\u202e\u2066-\u2069]+/g;

/** Joins users' words into a file's name, without its extension, that any computer takes and that names no folder. */
export const fileStem = (parts: string[]): string =>
  parts
    .map((part) => /^.{0,40}/u.exec(part.replace(UNFIT, ' ').trim())?.[0].trim())
    .filter(Boolean)
    .join(' - ');
