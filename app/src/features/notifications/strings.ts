import { defineStrings } from '../../core/i18n';

export const strings = defineStrings({
  tr: {
    title: 'Bildirimler',
    unread: 'Yeni',
    yesterday: 'Dün',
    emptyTitle: 'Henüz bildirim yok',
    emptyMessage: 'Davetler, avanslar, reddedilen harcamalar ve hazır olan raporlar burada görünür.',
    offline: 'Bağlantı yok. Yeni bildirimler bağlantı gelince görünecek.',
    offerToOwner: 'Ekipten avans talebi gelince haber verelim mi?',
    offerToMember: 'Avansınız gönderilince haber verelim mi?',
    turnOn: 'Haber ver',
    noThanks: 'Gerek yok',
  },
  en: {
    title: 'Inbox',
    unread: 'New',
    yesterday: 'Yesterday',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Invitations, advances, rejected expenses and finished reports show here.',
    offline: 'No connection. New notifications will show once you are online.',
    offerToOwner: 'Want to know when the crew asks for an advance?',
    offerToMember: 'Want to know when your advance is sent?',
    turnOn: 'Notify me',
    noThanks: 'No thanks',
  },
});
