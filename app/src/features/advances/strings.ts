import { defineStrings } from '../../core/i18n';

export const advanceStrings = defineStrings({
  tr: {
    give: 'Yeni avans',
    request: 'Avans iste',
    'hand-over': 'Avans aktar',
    left: '{{amount}} kaldı',
    usedUp: 'Tamamı kullanıldı',
    overdrawn: '{{amount}} aşıldı',
    holds: 'Elinde {{amount}} var',
    isOwed: 'Kendisine ödenecek: {{amount}}',
    handedBy: '{{name}} aktardı',
    someone: 'Ekipten biri',
  },
  en: {
    give: 'New advance',
    request: 'Request advance',
    'hand-over': 'Hand over',
    left: '{{amount}} left',
    usedUp: 'All used',
    overdrawn: '{{amount}} over',
    holds: 'Holds {{amount}}',
    isOwed: 'Owed to member: {{amount}}',
    handedBy: 'From {{name}}',
    someone: 'A teammate',
  },
});
