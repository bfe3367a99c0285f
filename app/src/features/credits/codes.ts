import type { PurchaseFailure, PurchaseFault } from '@set-defteri/domain/purchases';
import type { Codes } from '../../core/i18n';

export const CODES: Codes<PurchaseFailure | PurchaseFault | 'store_failed'> = {
  store_off: {
    tr: 'Bu sunucuda kredi satışı kapalı. Kredi için sunucunuzun yöneticisine başvurun.',
    en: 'This server does not sell credits. Ask whoever runs it for some.',
  },
  store_failed: {
    tr: 'Uygulama mağazası yanıt vermedi. Bağlantınızı ve mağaza hesabınızı kontrol edip yeniden deneyin.',
    en: 'The app store did not answer. Check your connection and your store account, then try again.',
  },
  purchase_invalid: {
    tr: 'Mağaza bu satın almayı doğrulamadı. Ücret alındıysa mağazadan iade isteyin.',
    en: 'The store did not confirm this purchase. If you were charged, ask the store for a refund.',
  },
  purchase_of_another_account: {
    tr: 'Bu paket başka bir Set Defteri hesabıyla alınmış. Kredileri için o hesapla giriş yapın.',
    en: 'This pack was bought with another Set Defteri account. Sign in with that one to get its credits.',
  },
  sandbox_limit_reached: {
    tr: 'Deneme satın almalarının sınırına ulaşıldı. Kredi eklenmedi, ücret de alınmadı.',
    en: 'The limit on test purchases has been reached. No credits were added, and nothing was charged.',
  },
};
