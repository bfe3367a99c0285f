/** Where a phone keeps its refresh token. A browser has none: its token is a cookie that no script can read. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}
