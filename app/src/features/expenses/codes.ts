import type { Codes } from '../../core/i18n';

export const codes: Codes<'vat_rate_invalid' | 'vat_total_needed' | 'photo_not_ready'> = {
  vat_rate_invalid: {
    tr: 'Oranı 0 ile 100 arasında bir sayı olarak yazın: 8 ya da 2,5.',
    en: 'Write the rate as a number from 0 to 100: 8 or 2.5.',
  },
  vat_total_needed: {
    tr: 'Fişteki toplam KDV’yi (TOPKDV) yazın.',
    en: 'Enter the total VAT on the receipt (TOPKDV).',
  },
  photo_not_ready: {
    tr: 'Fotoğraf hâlâ ekleniyor. Göründüğünde yeniden kaydedin.',
    en: 'The photo is still being attached. Save again once it shows.',
  },
};
