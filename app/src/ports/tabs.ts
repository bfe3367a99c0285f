/** The browser tabs that share one store. A phone is a single tab. */
export interface Tabs {
  /** Runs `work` while nothing else, here or in another tab, holds the lock of this name. */
  withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  tellOthers(message: string): void;
  listen(listener: (message: string) => void): () => void;
}
