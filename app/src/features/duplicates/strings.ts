import { defineStrings } from '../../core/i18n';

export const strings = defineStrings({
  tr: {
    certain: 'Mükerrer fiş',
    likely: 'Mükerrer olabilir',
    'certain-expense': 'Bu belge daha önce girilmiş: {{what}}',
    'likely-expense': 'Aynı iş yeri, gün ve tutarla bir kayıt var: {{what}}',
    'certain-crew': 'Ekipten biri bu belgeyi daha önce girmiş.',
    'likely-crew': 'Ekipte aynı iş yeri, gün ve tutarla bir kayıt var.',
    'certain-draft': 'Bu belgeyi iki kez taradınız.',
    'likely-draft': 'Taradığınız başka bir fişte de iş yeri, gün ve tutar aynı.',
    open: 'Kaydı aç',
  },
  en: {
    certain: 'Duplicate',
    likely: 'Possible duplicate',
    'certain-expense': 'This document is already entered: {{what}}',
    'likely-expense': 'An entry has the same merchant, day and amount: {{what}}',
    'certain-crew': 'Someone in the crew has already entered this document.',
    'likely-crew': 'An entry in the crew has the same merchant, day and amount.',
    'certain-draft': 'You have scanned this document twice.',
    'likely-draft': 'Another of your scans has the same merchant, day and amount.',
    open: 'Open entry',
  },
});
