import type { DriveFailure } from '@set-defteri/domain/drive';
import type { Codes } from '../../core/i18n';

export const CODES: Codes<DriveFailure> = {
  drive_off: {
    tr: 'Bu sunucuda Drive yedeği kurulu değil. Fişler Set Defteri’nde saklanır.',
    en: 'This server is not set up for Drive. Receipts are kept in Set Defteri.',
  },
  drive_denied: {
    tr: 'Drive izni verilmedi. Yeniden bağlanın ve Google’ın sayfasında Drive kutusunu işaretleyin.',
    en: "Drive access was not given. Connect again, and tick the Drive box on Google's page.",
  },
  drive_link_expired: {
    tr: 'Drive bağlantısı tamamlanamadı. Yeniden bağlanın.',
    en: 'Connecting to Drive did not finish. Connect again.',
  },
};
