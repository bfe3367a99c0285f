import type { User } from '@set-defteri/domain/accounts';
import type { Letter } from '../../core/mail';

// These go to addresses that nobody has proved, so they carry nothing that a stranger could have typed, not even a name.

export const RESET_LINK_MINUTES = 60;
export const CODE_MINUTES = 30;

export const resetLetter = ({ email: to, language }: User, url: string): Letter => ({
  to,
  language,
  ...{
    tr: {
      subject: 'Şifrenizi yenileyin',
      paragraphs: [
        'Set Defteri hesabınız için yeni bir şifre istendi.',
        `Bağlantı ${RESET_LINK_MINUTES} dakika geçerlidir ve bir kez kullanılır. Şifreniz değişince diğer cihazlardaki oturumlarınız kapanır.`,
      ],
      button: { label: 'Yeni şifre belirle', url },
      footnote: 'Bunu siz istemediyseniz bir şey yapmanız gerekmez. Şifreniz değişmez.',
    },
    en: {
      subject: 'Reset your password',
      paragraphs: [
        'A new password was requested for your Set Defteri account.',
        `The link works once, within ${RESET_LINK_MINUTES} minutes. A new password signs you out on your other devices.`,
      ],
      button: { label: 'Choose a new password', url },
      footnote: 'If you did not ask for this, there is nothing to do. Your password stays as it is.',
    },
  }[language],
});

export const codeLetter = ({ email: to, language }: User, code: string): Letter => ({
  to,
  language,
  code,
  ...{
    tr: {
      subject: 'Doğrulama kodunuz',
      paragraphs: [
        `Bu adresin size ait olduğunu doğrulamak için kodu ${CODE_MINUTES} dakika içinde Set Defteri’ne girin.`,
      ],
      footnote: 'Kodu kimseyle paylaşmayın. Bunu siz istemediyseniz bir şey yapmanız gerekmez.',
    },
    en: {
      subject: 'Your verification code',
      paragraphs: [`To show that this address is yours, enter the code in Set Defteri within ${CODE_MINUTES} minutes.`],
      footnote: 'Share the code with nobody. If you did not ask for it, there is nothing to do.',
    },
  }[language],
});
