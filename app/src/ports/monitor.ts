export interface Incident {
  kind: 'crash' | 'sync_failed';
  projectId?: string;
}

export interface Monitor {
  /** An error's message may quote a receipt, so an adapter passes on only its type, code and stack. */
  report(error: unknown, incident: Incident): void;
  /** The project on screen. It tags the reports that name none, such as a crash that nothing caught. */
  setProject(projectId: string | undefined): void;
}
