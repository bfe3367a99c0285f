export interface Incident {
  kind: 'crash' | 'request_failed' | 'job_failed' | 'sync_failed' | 'ocr_failed';
  projectId?: string;
}

export interface Monitor {
  /** An error's message may quote a receipt, so an adapter passes on only its type, code and stack. */
  report(error: unknown, incident: Incident): void;
}
