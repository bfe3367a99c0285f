/** The entries of a comma-separated list. */
export const list = (text: string): string[] => text.trim().split(/\s*,\s*/);
