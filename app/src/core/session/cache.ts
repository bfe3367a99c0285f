import type { User } from '@set-defteri/domain/accounts';
import type { Storage } from '../../ports/storage';
import type { Tabs } from '../../ports/tabs';

export type Standing =
  /** `renewAt` is by the device's own clock. */
  | { is: 'signed_in'; user: User; sessionToken: string; renewAt: number }
  /** Signed out here, and the server has yet to hear of it. */
  | { is: 'leaving' }
  | { is: 'signed_out' };

const KEY = 'session';

/** Who is signed in, kept for an offline start and shared between tabs. */
export function sessionCache(storage: Storage, tabs: Tabs, onChange: (standing: Standing) => void) {
  let standing: Standing = { is: 'signed_out' };
  let textOnDisk: string | null = null;

  const reload = () =>
    tabs.withLock(KEY, async () => {
      const { [KEY]: text = null } = await storage.getMany([KEY]);
      if (text === textOnDisk) return;
      textOnDisk = text;
      standing = text ? JSON.parse(text) : { is: 'signed_out' };
      onChange(standing);
    });

  async function write(text: string) {
    try {
      await storage.setMany({ [KEY]: text });
      textOnDisk = text;
    } catch {
      // On a full disk the session lasts until the app closes, and the earlier one must not come back then.
      await storage.removeMany([KEY]);
      textOnDisk = null;
    }
    tabs.tellOthers(KEY);
  }

  return {
    reload,
    get: () => standing,
    /** `change` answers null to leave things as they are. */
    update: (change: (standing: Standing) => Standing | null) =>
      tabs.withLock(KEY, async () => {
        const next = change(standing);
        if (!next) return;
        await write(JSON.stringify(next));
        standing = next;
        onChange(next);
      }),
    close: tabs.listen((message) => message === KEY && void reload()),
  };
}
