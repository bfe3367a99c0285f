import type { Instant } from '@set-defteri/domain/calendar';
import type { ScanResult } from '@set-defteri/domain/scans';

export interface ScanName {
  userId: string;
  hash: string;
}

declare module '../../core/database/connection' {
  interface Tables {
    scans: ScanName & { result: ScanResult | null; sentAt: Instant };
  }
}
