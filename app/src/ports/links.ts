export interface Links {
  /** Leaves for a web page: in the system's browser on a phone, and in this tab in a browser. */
  open(url: string): Promise<void>;
  /**
   * Calls back with each link that opens the app, the one that started it included, as a path below `/app` with its
   * query: `/reset?token=1`. A browser never calls back, since there the link is the navigator's own address.
   */
  watchIncoming(listener: (path: string) => void): () => void;
}
