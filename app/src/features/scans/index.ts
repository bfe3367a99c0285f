import type { Feature } from '../../core/shell';
import { startScanning } from './drafts/use-drafts';
import { DraftsBadge, DraftsReminder } from './reminders';
import { StrandedDrafts } from './stranded-drafts';

export const scans: Feature = {
  start: startScanning,
  screens: {
    scan: () => import('./capture/scan-screen'),
    scanReview: () => import('./review/review-screen'),
  },
  slots: { scanBadge: DraftsBadge, homeNotices: DraftsReminder, projectsTop: StrandedDrafts },
  codes: {
    reader_failed: {
      tr: 'Fiş okunurken bir sorun çıktı. Fotoğraf duruyor.',
      en: 'Something went wrong while reading the receipt. The photo is safe.',
    },
    batch_full: {
      tr: 'Bir seferde en çok 20 fiş eklenir. Kalanları yeni bir grupta ekleyin.',
      en: 'A batch holds 20 receipts at most. Add the rest in a new batch.',
    },
  },
};
