import { Email, requiredText } from '../text';

/** Room for a whole crew's names and addresses. */
const MAX_LIST_LENGTH = 20_000;
const QUOTED_NAME = /"[^"@]*"/g;
const NAME_AND_ADDRESS = /^[^@<]*<([^>]+)>\s*$/;

/**
 * One address, or many as they are pasted from a sheet or a mail's recipients.
 * A stray word refuses the whole list: dropping it from `efe yalcin@example.com` would invite a stranger.
 */
export const Addresses = requiredText(MAX_LIST_LENGTH).transform((typed, context) => {
  const pieces = typed
    .replace(QUOTED_NAME, '')
    .split(/[,;\n]/)
    .flatMap((entry) => NAME_AND_ADDRESS.exec(entry)?.[1] ?? entry.split(/\s+/));
  const addresses = Email.array().min(1).safeParse(pieces.filter(Boolean)).data;
  if (!addresses) context.addIssue('email_invalid');
  return [...new Set(addresses)];
});
