import { defineStrings } from '../../../core/i18n';

export const strings = defineStrings({
  tr: {
    invited: 'Ekibe davet edildiniz',
    accept: 'Kabul et',
    decline: 'Reddet',
    joined: '“{{project}}” ekibine katıldınız.',
    declineTitle: 'Davet reddedilsin mi?',
    declineMessage: '“{{project}}” ekibine sonradan katılmak için yeni bir davet gerekir.',
    declined: 'Daveti reddettiniz.',
    noneTitle: 'Bu hesapta bekleyen davet yok',
    noneMessage:
      '{{email}} ile giriş yaptınız. Davet başka bir adrese geldiyse o adresle girin; geri çekildiyse proje sahibinden yenisini isteyin.',
    codeTitle: 'Adresinizi doğrulayın',
    codeLead: '{{email}} adresine {{count}} haneli bir kod gönderdik. Bunu yalnızca bir kez soruyoruz.',
    code: 'Doğrulama kodu',
    codeHint: 'Gelmediyse gereksiz (spam) klasörüne bakın.',
    proveAndAccept: 'Doğrula ve katıl',
    proveAndDecline: 'Doğrula ve reddet',
    sendAgain: 'Kodu yeniden gönder',
    sentAgain: 'Kod yeniden gönderildi.',
  },
  en: {
    invited: 'You are invited to the crew',
    accept: 'Accept',
    decline: 'Decline',
    joined: 'You joined the crew of “{{project}}”.',
    declineTitle: 'Decline the invitation?',
    declineMessage: 'To join “{{project}}” later, you will need a new one.',
    declined: 'You declined the invitation.',
    noneTitle: 'No invitation is waiting for this account',
    noneMessage:
      'You are signed in as {{email}}. If it went to another address, sign in with that one. If it was withdrawn, ask an owner for a new one.',
    codeTitle: 'Confirm your address',
    codeLead: 'We sent a {{count}}-digit code to {{email}}. We ask for this only once.',
    code: 'Code',
    codeHint: 'If it has not come, look in your spam folder.',
    proveAndAccept: 'Confirm and join',
    proveAndDecline: 'Confirm and decline',
    sendAgain: 'Send the code again',
    sentAgain: 'The code was sent again.',
  },
});
