import type { ReportFailure } from '@set-defteri/domain/reports';
import type { Codes } from '../../core/i18n';

export const CODES: Codes<ReportFailure> = {
  no_credits: {
    tr: 'Krediniz kalmadı. Kredi alıp yeniden deneyin.',
    en: 'You have no credits left. Buy some and try again.',
  },
  too_many_lines: {
    tr: 'Bir rapor en çok 200.000 satır alır. Daha kısa bir dönem seçin.',
    en: 'A report holds at most 200,000 lines. Choose a shorter period.',
  },
  mapping_unusable: {
    tr: 'Şablon bu eşlemeyle doldurulamadı. Şablonlar’da eşlemeyi düzeltin.',
    en: 'The template could not be filled with this mapping. Correct it in Templates.',
  },
  total_mismatch: {
    tr: 'Formun toplamı harcamaları tutmadı. Şablonda tutar sütununu, son satırı ve toplam hücresini kontrol edin.',
    en: 'The form’s total did not match the expenses. Check the template’s amount column, last row and total cell.',
  },
  template_missing: {
    tr: 'Bu şablon silinmiş. Başka bir biçim seçin.',
    en: 'This template has been deleted. Choose another format.',
  },
  template_unconfirmed: {
    tr: 'Önce Şablonlar’da bu şablonun eşlemesini onaylayın.',
    en: 'Confirm this template’s mapping in Templates first.',
  },
  report_failed: {
    tr: 'Rapor yazılırken bir sorun çıktı. Birazdan yeniden deneyin.',
    en: 'Something went wrong while the report was written. Try again shortly.',
  },
};
