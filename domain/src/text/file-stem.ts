/** Joins users' words into a file's name, without its extension, that any computer takes and that names no folder. */
export const fileStem = (parts: string[]): string =>
  parts
    .map((part) => /^.{0,40}/u.exec(part.replace(/[\s\\/:*?"<>|]+/g, ' ').trim())?.[0].trim())
    .filter(Boolean)
    .join(' - ');
