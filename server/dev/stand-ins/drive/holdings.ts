import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Item {
  id: string;
  account: string;
  name: string;
  mimeType: string;
  parents?: string[];
  trashed?: boolean;
}

interface State {
  /** The account behind each refresh token. */
  grants: Record<string, string>;
  items: Record<string, Item>;
  fullAccounts: string[];
}

export type Holdings = ReturnType<typeof openHoldings>;

/** What the local Drive holds. It lies in a folder, so that it outlasts a restart as the database does. */
export function openHoldings(folder: string) {
  const stateFile = join(folder, 'state.json');
  mkdirSync(folder, { recursive: true });
  const state: State = existsSync(stateFile)
    ? JSON.parse(readFileSync(stateFile, 'utf8'))
    : { grants: {}, items: {}, fullAccounts: [] };
  const accessTokens = new Map<string, string>();
  const contentFile = (id: string) => join(folder, `${encodeURIComponent(id)}.content`);
  const change = (changed: Partial<State>) => writeFileSync(stateFile, JSON.stringify(Object.assign(state, changed)));

  return {
    state,
    accessTokens,
    itemsIn: (folderId?: string) => Object.values(state.items).filter(({ parents }) => parents?.[0] === folderId),
    contentOf: (id: string) => readFileSync(contentFile(id)),

    put(item: Item, content?: Uint8Array) {
      if (content) writeFileSync(contentFile(item.id), content);
      change({ items: { ...state.items, [item.id]: item } });
    },

    grant: (refreshToken: string, account: string) => change({ grants: { ...state.grants, [refreshToken]: account } }),

    revoke(account: string) {
      for (const [token, holder] of accessTokens) if (holder === account) accessTokens.delete(token);
      change({ grants: Object.fromEntries(Object.entries(state.grants).filter(([, holder]) => holder !== account)) });
    },

    setFull: (account: string, full: boolean) =>
      change({ fullAccounts: state.fullAccounts.filter((other) => other !== account).concat(full ? account : []) }),
  };
}
