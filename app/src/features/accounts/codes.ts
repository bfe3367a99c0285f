import type { AccountFailure } from '@set-defteri/domain/accounts';
import type { Codes } from '../../core/i18n';

export const CODES: Codes<Exclude<AccountFailure, 'refresh_refused'>> = {
  email_taken: {
    tr: 'Bu adresle bir hesap var. Giriş yapın ya da şifrenizi yenileyin.',
    en: 'This address has an account. Sign in, or reset your password.',
  },
  credentials_wrong: {
    tr: 'E-posta ya da şifre yanlış. İkisini de kontrol edin.',
    en: 'The e-mail or the password is wrong. Check both.',
  },
  password_wrong: { tr: 'Şifre yanlış. Yeniden yazın.', en: 'That password is wrong. Type it again.' },
  link_expired: {
    tr: 'Bu bağlantı kullanılmış ya da süresi dolmuş. Yenisini isteyin.',
    en: 'This link has been used or has expired. Ask for a new one.',
  },
  code_wrong: {
    tr: 'Kod yanlış ya da süresi dolmuş. Kontrol edin ya da yenisini isteyin.',
    en: 'The code is wrong or has expired. Check it, or ask for a new one.',
  },
  too_many_wrong_codes: {
    tr: 'Çok fazla yanlış kod girildi. Davet e-postasındaki bağlantıyı açın ya da yarın deneyin.',
    en: "Too many wrong codes. Open the link in the invitation's e-mail, or try tomorrow.",
  },
  hand_over_first: {
    tr: 'Ekibi olan bir projenin tek sahibisiniz. Önce ekipten birini proje sahibi yapın.',
    en: 'You are the only owner of a project with a crew. Make one of them an owner first.',
  },
};
