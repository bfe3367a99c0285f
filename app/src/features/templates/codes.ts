import type { TemplateFailure } from '@set-defteri/domain/reports';
import type { Codes } from '../../core/i18n';

export const CODES: Codes<TemplateFailure> = {
  template_too_large: {
    tr: 'Dosya 5 MB’tan büyük. Excel’de resimleri küçültün ya da gereksiz sayfaları silin.',
    en: 'The file is over 5 MB. In Excel, compress its pictures or delete the sheets that you do not need.',
  },
  template_unpacks_too_large: {
    tr: 'Dosyada bir form için çok fazla veri var. Yalnızca formun sayfasını yeni bir dosyaya kopyalayın.',
    en: 'The file holds too much data for a form. Copy just the form’s sheet into a new file.',
  },
  template_old_format: {
    tr: 'Dosya eski .xls biçiminde. Excel’de Farklı Kaydet ile .xlsx olarak kaydedin.',
    en: 'The file is in the old .xls format. In Excel, use Save As and choose .xlsx.',
  },
  template_password_protected: {
    tr: 'Dosya parolayla korunuyor. Excel’de Dosya > Bilgi > Çalışma Kitabını Koru’dan parolayı kaldırın.',
    en: 'The file has a password. In Excel, remove it under File > Info > Protect Workbook.',
  },
  template_has_macros: {
    tr: 'Dosyada makro var. Excel’de Farklı Kaydet ile makrosuz .xlsx olarak kaydedin.',
    en: 'The file has macros. In Excel, use Save As and choose .xlsx, which leaves them out.',
  },
  template_not_xlsx: {
    tr: 'Bu bir .xlsx çalışma kitabı değil. Formu Excel’de açıp .xlsx olarak kaydedin.',
    en: 'This is not an .xlsx workbook. Open the form in Excel and save it as .xlsx.',
  },
  template_damaged: {
    tr: 'Dosya bozuk ya da eksik inmiş. Excel’de açıp yeniden kaydedin.',
    en: 'The file is damaged or cut short. Open it in Excel and save it again.',
  },
  no_line_table: {
    tr: 'Harcama tablosunu bulamadık. Birkaç dokunuşla siz gösterin.',
    en: 'We found no table of expenses. Point it out in a few taps.',
  },
  too_many_templates: {
    tr: 'Bir projede en çok 50 şablon olur. Kullanmadıklarınızı silin.',
    en: 'A project holds at most 50 templates. Delete those that you no longer use.',
  },
  sheet_missing: {
    tr: 'Bu sayfa dosyada yok. Başka bir sayfa seçin.',
    en: 'The file has no such sheet. Choose another.',
  },
  rows_out_of_order: {
    tr: 'İlk satır başlıkların altında olmalı, son satır da ondan önce gelemez.',
    en: 'The first row must lie under the titles, and the last row cannot come before it.',
  },
  amount_missing: {
    tr: 'Tutarın yazılacağı sütuna dokunup Tutar’ı seçin.',
    en: 'Tap the column where amounts go, and choose Amount.',
  },
  other_category_missing: {
    tr: 'Kategori sütunlarından birine Diğer’i ekleyin. Yoksa bazı harcamalar toplama girmez.',
    en: 'Add Other to one of the category columns, or some expenses would miss the total.',
  },
  category_repeated: {
    tr: 'Bir kategori iki sütunda birden var. Birinden çıkarın.',
    en: 'A category is in two columns. Take it out of one.',
  },
  cell_among_lines: {
    tr: 'Eşlenen bir hücre harcama satırlarının arasında kalıyor. Son satırı düzeltin ya da o eşlemeyi kaldırın.',
    en: 'A mapped cell lies among the expense rows. Correct the last row, or clear that cell.',
  },
  hidden_by_merge: {
    tr: 'Eşlenen bir yer birleştirilmiş hücrenin altında kalıyor. Alanlar listesinden kaldırın.',
    en: 'A mapped place is hidden under a merged cell. Clear it in the list of fields.',
  },
};
