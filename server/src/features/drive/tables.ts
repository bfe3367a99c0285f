import type { Instant } from '@set-defteri/domain/calendar';

export interface Connection {
  userId: string;
  account: string;
  sealedToken: string;
  isFull: boolean;
}

declare module '../../core/database/connection' {
  interface Tables {
    driveConsents: {
      userId: string;
      state: string;
      verifier: string;
      returnUrl: string;
      handle: string | null;
      code: string | null;
      expiresAt: Instant;
    };
    driveConnections: Connection;
    driveFolders: { id: string; projectId: string; userId: string; account: string; created: boolean };
    driveFiles: { folderId: string; expenseId: string; hash: string; id: string };
  }
}
