import { Language } from '@set-defteri/domain/text';
import type { FastifyInstance } from 'fastify';
import { html } from '../core/html';
import { sendPage } from '../core/http/page';

const WORDS = {
  tr: {
    title: 'Set Defteri hesabınızı silme',
    intro: 'Hesabınızı uygulamadan ya da hiçbir şey yüklemeden bu tarayıcıdan silebilirsiniz.',
    steps: [
      'Giriş yapın. Şifrenizi unuttuysanız giriş ekranından yenileyebilirsiniz.',
      'Ayarlar’da “Hesabı sil”i seçin.',
      'Şifrenizle onaylayın. Hesap hemen silinir ve geri alınamaz.',
    ],
    button: 'Ayarlar’ı aç',
    sections: {
      Silinenler:
        'E-posta adresiniz, şifreniz, oturumlarınız, taslaklarınız, bildirimleriniz, Google Drive bağlantınız ve kullanılmamış kredileriniz. İçinde başka kimsenin olmadığı projeler de fişleri ve raporlarıyla birlikte silinir.',
      Kalanlar:
        'Başkalarıyla ortak projelerde gönderdiğiniz harcamalar, fişleri ve avanslarınız, o yapımın defterine ait olduğundan proje durdukça adınızla birlikte kalır. Mağaza işlem numaraları, aynı satın alma iki kez kullanılamasın diye sizinle bağı kesilerek saklanır. Google Drive’a yedeklenmiş dosyalara dokunulmaz.',
      'Bir projenin tek sahibiyseniz': 'Ekipte başkaları varsa önce onlardan birini proje sahibi yapın.',
    },
    links: { '/app/': 'Set Defteri', '?lang=en': 'English' },
  },
  en: {
    title: 'Deleting your Set Defteri account',
    intro: 'You can delete your account in the app, or in this browser with nothing to install.',
    steps: [
      'Sign in. If you have forgotten your password, reset it from the sign-in screen.',
      'In Settings, choose “Delete account”.',
      'Confirm with your password. The account is deleted at once, and cannot be brought back.',
    ],
    button: 'Open Settings',
    sections: {
      'What is deleted':
        'Your e-mail address, password, sessions, drafts, notifications, Google Drive connection and unused credits. So are the projects that nobody else is in, with their receipts and reports.',
      'What stays':
        'In projects that you share, the expenses you submitted, their receipts and your advances belong to that production’s books, and stay under your name as long as the project does. Store transaction numbers are kept, no longer linked to you, so that a purchase cannot be used twice. Files backed up to Google Drive are not touched.',
      'If you are a project’s only owner': 'Where it has a crew, make one of them an owner first.',
    },
    links: { '/app/': 'Set Defteri', '?lang=tr': 'Türkçe' },
  },
} satisfies Record<Language, unknown>;

/** Google Play demands a page that says how to delete an account without the app. */
export function serveDeletionPage(http: FastifyInstance): void {
  http.get<{ Querystring: { lang?: string } }>('/delete-account', ({ query, headers }, reply) => {
    const language = Language.catch('tr').parse(query.lang ?? headers['accept-language']?.slice(0, 2));
    const { title, intro, steps, button, sections, links } = WORDS[language];
    const content = html`<p>${intro}</p>
      <ol>
        ${steps.map((step) => html`<li>${step}</li>`)}
      </ol>
      <p><a class="button" href="/app/settings">${button}</a></p>
      ${Object.entries(sections).map(
        ([heading, text]) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}`;
    return sendPage(reply.header('vary', 'accept-language'), { language, title, links, content });
  });
}
